import { useFocusEffect } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import {
  Keyboard,
  type ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { useIsMotionReduced } from '../../../libs/providers/ReduceMotionProvider';
import { SPACING } from '../../../libs/styles/layout';

/** Keeps the label above the input visible. */
const INPUT_TOP_OFFSET = 48;

/**
 * A scrolling column that moves the focused input to its top when the keyboard opens.
 * The footer rises with the keyboard and would otherwise cover an input in the lower half of the screen.
 */
export function FormScrollContent({ children }: PropsWithChildren): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const columnRef = useRef<View>(null);
  const isMotionReduced = useIsMotionReduced();

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        if (columnRef.current) {
          TextInput.State.currentlyFocusedInput()?.measureLayout(
            columnRef.current,
            (_left, top) =>
              scrollRef.current?.scrollTo({
                y: top - INPUT_TOP_OFFSET,
                animated: !isMotionReduced,
              }),
          );
        }
      });
      return () => subscription.remove();
    }, [isMotionReduced]),
  );

  return (
    <ScrollContent ref={scrollRef}>
      <View ref={columnRef} collapsable={false} style={styles.column}>
        {children}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.gap },
});
