import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GuideAuthority } from '../../../libs/common/guides';
import { AppText } from '../../../libs/components/AppText';
import { Icon, type IconName } from '../../../libs/components/Icon';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import { RADIUS } from '../../../libs/styles/layout';
import type { ColorName } from '../../../libs/styles/theme';

type LabelKind = GuideAuthority | 'today';

interface LabelAppearance {
  icon: IconName;
  background: ColorName;
  foreground: ColorName;
}

const APPEARANCES: Record<LabelKind, LabelAppearance> = {
  required: { icon: 'church', background: 'accent', foreground: 'onAccent' },
  recommended: {
    icon: 'church-outline',
    background: 'accentTint',
    foreground: 'accent',
  },
  advice: {
    icon: 'lightbulb-outline',
    background: 'inputBackground',
    foreground: 'mutedText',
  },
  today: {
    icon: 'calendar-today',
    background: 'accent',
    foreground: 'onAccent',
  },
};

export function SectionLabel({ kind }: { kind: LabelKind }): ReactNode {
  const { t } = useTranslation('guides');
  const { colors } = useTheme();
  const { icon, background, foreground } = APPEARANCES[kind];
  return (
    <View style={[styles.label, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={colors[foreground]} size={14} />
      <AppText variant="tag" color={foreground} style={styles.text}>
        {t(`sectionLabel.${kind}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    maxWidth: '100%',
    paddingLeft: 8,
    paddingRight: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.input,
  },
  text: { flexShrink: 1 },
});
