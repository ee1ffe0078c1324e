import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../providers/ThemeProvider';
import { SPACING } from '../styles/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A card that explains a condition and stays until the condition ends. */
export function Notice({
  icon,
  title,
  message,
  action,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <Card role="alert" style={styles.card}>
      <IconBadge icon={icon} />
      <View style={styles.texts}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption" color="mutedText">
          {message}
        </AppText>
        {action && (
          <Button
            {...action}
            variant="tinted"
            size="small"
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', borderWidth: 1, borderColor: colors.accent },
  texts: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginTop: 8,
    paddingHorizontal: SPACING.cardPadding,
  },
}));
