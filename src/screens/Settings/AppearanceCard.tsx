import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarRegion } from '../../../libs/common/liturgy';
import { THEME_PREFERENCES } from '../../../libs/common/models';
import { Card } from '../../../libs/components/Card';
import { IconBadge } from '../../../libs/components/IconBadge';
import { ListRow } from '../../../libs/components/ListRow';
import { RegionDialog } from '../../../libs/components/RegionDialog';
import { SegmentedControl } from '../../../libs/components/SegmentedControl';
import { getRegionName } from '../../../libs/localization/dayLabels';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import { useSave } from '../../../libs/providers/useSave';
import { useAppSelector } from '../../../libs/redux/hooks';
import { saveSettings, selectSettings } from '../../../libs/redux/settings';
import { SPACING } from '../../../libs/styles/layout';

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { badgeGradient } = useTheme();
  const save = useSave();
  const { calendarRegion, themePreference } = useAppSelector(selectSettings);
  const [isRegionDialogOpen, setIsRegionDialogOpen] = useState(false);

  async function handleRegionSelect(region: CalendarRegion): Promise<void> {
    if (await save(saveSettings({ calendarRegion: region }))) {
      setIsRegionDialogOpen(false);
    }
  }

  return (
    <Card isPadded={false}>
      <ListRow
        title={t('common:churchCalendar')}
        subtitle={getRegionName(calendarRegion)}
        leading={<IconBadge icon="earth" gradient={badgeGradient} />}
        onPress={() => setIsRegionDialogOpen(true)}
        style={styles.regionRow}
      />
      <View style={styles.themeControl}>
        <SegmentedControl
          label={t('theme.label')}
          values={THEME_PREFERENCES}
          selectedValue={themePreference}
          getLabel={preference => t(`theme.${preference}`)}
          onChange={preference =>
            save(saveSettings({ themePreference: preference }))
          }
        />
      </View>
      {isRegionDialogOpen && (
        <RegionDialog
          selectedRegion={calendarRegion}
          onSelect={handleRegionSelect}
          onClose={() => setIsRegionDialogOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  regionRow: { paddingVertical: SPACING.gap },
  themeControl: {
    paddingHorizontal: SPACING.cardPadding,
    paddingBottom: SPACING.gutter,
  },
});
