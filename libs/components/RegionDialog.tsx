import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CALENDAR_REGIONS, type CalendarRegion } from '../common/liturgy';
import { getRegionDescription, getRegionName } from '../localization/dayLabels';
import { BottomDialog } from './BottomDialog';
import { CheckRow } from './CheckRow';
import { RowList } from './RowList';

interface RegionDialogProps {
  selectedRegion: CalendarRegion;
  onSelect: (region: CalendarRegion) => void;
  onClose: () => void;
}

export function RegionDialog({
  selectedRegion,
  onSelect,
  onClose,
}: RegionDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomDialog title={t('churchCalendar')} onClose={onClose}>
      <RowList role="radiogroup" aria-label={t('churchCalendar')}>
        {CALENDAR_REGIONS.map(region => (
          <CheckRow
            key={region}
            role="radio"
            title={getRegionName(region)}
            subtitle={getRegionDescription(region)}
            isChecked={region === selectedRegion}
            onPress={() => onSelect(region)}
          />
        ))}
      </RowList>
    </BottomDialog>
  );
}
