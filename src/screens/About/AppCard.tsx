import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { APP_VERSION } from '../../../libs/common/appVersion';
import { AppText } from '../../../libs/components/AppText';
import { GradientFill } from '../../../libs/components/GradientFill';
import { RoseWindow } from '../../../libs/components/RoseWindow';
import {
  createStylesHook,
  useTheme,
} from '../../../libs/providers/ThemeProvider';
import { RADIUS, SPACING } from '../../../libs/styles/layout';

/** The app's name, version and purpose on the day's color. */
export function AppCard(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { gradient } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <GradientFill gradient={gradient} />
      <RoseWindow size={210} color={gradient.foreground} style={styles.mark} />
      <AppText role="heading" variant="feast" style={styles.text}>
        {t('common:appName')}
      </AppText>
      <AppText variant="captionMedium" style={styles.text}>
        {t('about.version', { version: APP_VERSION })}
      </AppText>
      <AppText variant="prose" style={[styles.text, styles.purpose]}>
        {t('about.purpose')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ gradient }) => ({
  card: {
    gap: 2,
    overflow: 'hidden',
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 22,
    borderRadius: RADIUS.dayCard,
  },
  mark: { position: 'absolute', top: -70, right: -64, opacity: 0.16 },
  text: { color: gradient.foreground },
  purpose: { marginTop: SPACING.gap },
}));
