import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../libs/components/AppText';
import { Icon } from '../../../libs/components/Icon';
import { LITURGICAL_GRADIENTS } from '../../../libs/styles/colors';
import { RADIUS, SPACING } from '../../../libs/styles/layout';

const { start: BACKGROUND_COLOR, foreground: TEXT_COLOR } =
  LITURGICAL_GRADIENTS.red;

export function EmergencyBanner(): ReactNode {
  const { t } = useTranslation('guides');
  return (
    <View style={styles.banner}>
      <Icon name="phone-alert" color={TEXT_COLOR} size={24} />
      <AppText variant="row" style={styles.message}>
        {t('emergencyBanner')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 13,
    borderRadius: RADIUS.button,
    backgroundColor: BACKGROUND_COLOR,
  },
  message: { flex: 1, color: TEXT_COLOR },
});
