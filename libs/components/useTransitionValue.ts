import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useIsMotionReduced } from '../providers/ReduceMotionProvider';
import { TRANSITION_DURATION_MS } from '../styles/layout';

/** Returns a value that follows `target` on the native driver, and at once under Reduce Motion. */
export function useTransitionValue(target: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(target));
  const previousTarget = useRef(target);
  const duration = useIsMotionReduced() ? 0 : TRANSITION_DURATION_MS;

  useEffect(() => {
    if (previousTarget.current !== target) {
      previousTarget.current = target;
      Animated.timing(value, {
        toValue: target,
        duration,
        useNativeDriver: true,
      }).start();
    }
  }, [value, target, duration]);

  return value;
}
