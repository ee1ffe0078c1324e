import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabParamList } from '../../libs/common/routes';
import { AppText } from '../../libs/components/AppText';
import { Icon, type IconName } from '../../libs/components/Icon';
import { Touchable } from '../../libs/components/Touchable';
import { createStylesHook, useTheme } from '../../libs/providers/ThemeProvider';
import { CONTENT_COLUMN, RADIUS } from '../../libs/styles/layout';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'weather-sunset-up',
  Rule: 'format-list-checks',
  Guides: 'book-open-page-variant-outline',
  Journal: 'fountain-pen-tip',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const tabNames = state.routeNames as Array<keyof TabParamList>;
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 3) }]}>
      <View role="tablist" style={styles.tabs}>
        {tabNames.map((name, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'mutedText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`tab.${name}`)}
              aria-selected={isSelected}
              // VoiceOver has no trait for the tab role.
              accessibilityHint={t('tabHint', {
                tabNumber: index + 1,
                tabCount: tabNames.length,
              })}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  isSelected && styles.selectedIndicator,
                ]}
              >
                <Icon name={TAB_ICONS[name]} color={colors[color]} size={23} />
              </View>
              <AppText variant="smallLabel" color={color} isScaleLimited>
                {t(`tab.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingTop: 5,
    paddingBottom: 3,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  selectedIndicator: { backgroundColor: colors.accentTint },
}));
