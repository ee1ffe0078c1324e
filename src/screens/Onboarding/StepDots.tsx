import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../../libs/providers/ThemeProvider';
import { RADIUS } from '../../../libs/styles/layout';

const STEP_NUMBERS = [1, 2, 3];

export function StepDots({ stepNumber }: { stepNumber: number }): ReactNode {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('stepLabel', {
        stepNumber,
        stepCount: STEP_NUMBERS.length,
      })}
      style={styles.row}
    >
      {STEP_NUMBERS.map(dotNumber => (
        <View
          key={dotNumber}
          style={[styles.dot, dotNumber === stepNumber && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignSelf: 'center', gap: 6, paddingBottom: 4 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlBorder,
    opacity: 0.45,
  },
  currentDot: { width: 24, backgroundColor: colors.accent, opacity: 1 },
}));
