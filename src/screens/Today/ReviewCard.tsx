import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../libs/components/Icon';
import { ListRow } from '../../../libs/components/ListRow';
import {
  createStylesHook,
  useTheme,
} from '../../../libs/providers/ThemeProvider';
import { RADIUS } from '../../../libs/styles/layout';

export function ReviewCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('today');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <ListRow
      title={t('reviewTitle')}
      subtitle={t('reviewSubtitle')}
      titleColor="accent"
      leading={
        <Icon name="calendar-check-outline" color={colors.accent} size={26} />
      }
      trailing={<Icon name="chevron-right" color={colors.accent} />}
      onPress={onPress}
      style={styles.card}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentTint,
  },
}));
