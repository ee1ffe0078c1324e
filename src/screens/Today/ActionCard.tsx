import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../libs/components/AppText';
import { Button } from '../../../libs/components/Button';
import { Card } from '../../../libs/components/Card';
import { createStylesHook } from '../../../libs/providers/ThemeProvider';
import { useToday } from '../../../libs/providers/TodayProvider';
import { useSave } from '../../../libs/providers/useSave';
import { saveActionToggle } from '../../../libs/redux/dailyAction';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectCommitment } from '../../../libs/redux/rule';
import { GuideLink } from './GuideLink';
import { useDailyAction } from './useDailyAction';

export function ActionCard(): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const styles = useStyles();
  const save = useSave();
  const today = useToday();
  const { action, commitmentId, isDone } = useDailyAction(today);
  const commitment = useAppSelector(state =>
    selectCommitment(state, commitmentId),
  );

  return (
    <Card testID="action-card" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText role="heading" variant="overline" color="accent">
            {t('actionTitle')}
          </AppText>
          <AppText testID="action-text" variant="action">
            {action.text}
          </AppText>
        </View>
        <Button
          role="checkbox"
          aria-checked={isDone}
          label={t('common:done')}
          icon={isDone ? 'check' : 'circle-outline'}
          variant={isDone ? 'primary' : 'tinted'}
          size="small"
          onPress={() => save(saveActionToggle(today))}
        />
      </View>
      {commitment && (
        <View style={styles.commitment}>
          <AppText variant="captionStrong" color="accent">
            {commitment.text}
          </AppText>
        </View>
      )}
      {action.guideId !== undefined && <GuideLink guideId={action.guideId} />}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, isCompact, isLargeText }) => ({
  card: { gap: isCompact ? 4 : 8, paddingVertical: isCompact ? 10 : 14 },
  row: isLargeText
    ? { gap: 10 }
    : { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: isLargeText ? undefined : 1, gap: isCompact ? 1 : 3 },
  commitment: {
    paddingLeft: 10,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
}));
