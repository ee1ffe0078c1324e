import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { createStylesHook } from '../providers/ThemeProvider';
import { RADIUS } from '../styles/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useTransitionValue } from './useTransitionValue';

const THUMB_INSET = 3;

interface SegmentProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Segment({ label, isSelected, onPress }: SegmentProps): ReactNode {
  const styles = useStyles();
  const opacity = useTransitionValue(isSelected ? 1 : 0);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.segment}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.thumb, { opacity }]}
      />
      <AppText
        variant="label"
        color={isSelected ? 'text' : 'mutedText'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface SegmentedControlProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map(value => (
        <Segment
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  track: {
    flexDirection: isLargeText ? 'column' : 'row',
    borderRadius: RADIUS.input,
    backgroundColor: colors.inputBackground,
  },
  segment: {
    flex: isLargeText ? undefined : 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
  thumb: {
    margin: THUMB_INSET,
    borderRadius: RADIUS.input - THUMB_INSET,
    backgroundColor: colors.raisedControl,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)',
  },
  label: { textAlign: 'center' },
}));
