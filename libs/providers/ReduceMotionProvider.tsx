import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const ReduceMotionContext = createContext(false);

export function ReduceMotionProvider({
  children,
}: PropsWithChildren): ReactNode {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReduceMotionContext value={isMotionReduced}>
      {children}
    </ReduceMotionContext>
  );
}

export function useIsMotionReduced(): boolean {
  return useContext(ReduceMotionContext);
}
