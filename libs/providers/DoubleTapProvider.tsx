import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useLayoutEffect,
  useRef,
} from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

export const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_MAX_DISTANCE = 20;

type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

interface LastTap extends Tap {
  /** The tapped control's own flag. */
  isMountedRef: RefObject<boolean>;
}

const LastTapContext = createContext<RefObject<LastTap | null> | null>(null);

export function DoubleTapProvider({ children }: PropsWithChildren): ReactNode {
  const lastTapRef = useRef<LastTap>(null);
  return <LastTapContext value={lastTapRef}>{children}</LastTapContext>;
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(
    second.pageX - first.pageX,
    second.pageY - first.pageY,
  );
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    distance < DOUBLE_TAP_MAX_DISTANCE
  );
}

/**
 * Returns a function that records a tap on the calling control. It returns false for the second half of a double tap
 * whose first half removed its control, as when Done closes a screen and uncovers a different button.
 */
export function useTapFilter(): (event?: GestureResponderEvent) => boolean {
  const lastTapRef = useRequiredContext(LastTapContext, 'DoubleTapProvider');
  const isMountedRef = useRef(false);

  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return event => {
    // A press from a keyboard or a screen reader has no position.
    if (event?.nativeEvent?.pageX === undefined) {
      return true;
    }
    const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
    const tap = { pageX, pageY, timestamp, isMountedRef };
    const lastTap = lastTapRef.current;
    if (lastTap && !lastTap.isMountedRef.current && isDoubleTap(lastTap, tap)) {
      return false;
    }
    lastTapRef.current = tap;
    return true;
  };
}
