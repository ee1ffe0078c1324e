import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../libs/components/AppText';
import { Icon } from '../../../libs/components/Icon';
import type { PeriodOutcome } from '../../../libs/core/rule/history';
import {
  createStylesHook,
  useTheme,
} from '../../../libs/providers/ThemeProvider';
import { SPACING } from '../../../libs/styles/layout';

interface ClosedPeriodRowProps {
  label: string;
  outcome: PeriodOutcome;
}

export const ClosedPeriodRow = memo(function ClosedPeriodRowContent({
  label,
  outcome,
}: ClosedPeriodRowProps): ReactNode {
  const { t } = useTranslation('rule');
  const { colors } = useTheme();
  const styles = useStyles();
  const isKept = outcome === 'kept';
  const outcomeLabel = t(`outcome.${outcome}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${outcomeLabel}`}
      style={styles.row}
    >
      <AppText>{label}</AppText>
      <View style={styles.outcome}>
        {isKept && <Icon name="check" color={colors.accent} size={18} />}
        <AppText
          variant={isKept ? 'row' : 'body'}
          color={isKept ? 'accent' : 'mutedText'}
        >
          {outcomeLabel}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    justifyContent: 'space-between',
    minHeight: 50,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 9,
  },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
