import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useIsMotionReduced } from '../../../libs/providers/ReduceMotionProvider';

/** Returns the screen options of every stack. Each screen renders its own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useIsMotionReduced() ? 'fade' : 'default',
  };
}
