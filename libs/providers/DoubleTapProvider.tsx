import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useId,
  useRef,
} from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

export const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_MAX_DISTANCE = 20;

interface Tap extends Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'> {
  controlId: string;
}

const LastTapContext = createContext<RefObject<Tap | null> | null>(null);

export function DoubleTapProvider({ children }: PropsWithChildren): ReactNode {
  const lastTapRef = useRef<Tap>(null);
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
 * that began on another control, as when the first half closes a screen and uncovers a different button.
 */
export function useTapFilter(): (event?: GestureResponderEvent) => boolean {
  const lastTapRef = useRequiredContext(LastTapContext, 'DoubleTapProvider');
  const controlId = useId();

  return event => {
    // A press from a keyboard or a screen reader has no position.
    if (event?.nativeEvent?.pageX === undefined) {
      return true;
    }
    const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
    const tap = { controlId, pageX, pageY, timestamp };
    const lastTap = lastTapRef.current;
    if (
      lastTap &&
      lastTap.controlId !== controlId &&
      isDoubleTap(lastTap, tap)
    ) {
      return false;
    }
    lastTapRef.current = tap;
    return true;
  };
}
