import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomDialog } from '../../../libs/components/BottomDialog';
import { CheckRow } from '../../../libs/components/CheckRow';
import { RowList } from '../../../libs/components/RowList';
import type { Evidence } from '../../../libs/core/rule/evidence';
import {
  formatPeriod,
  getEditablePeriodName,
} from '../../../libs/localization/periodLabels';
import { useSave } from '../../../libs/providers/useSave';
import { saveCheckInToggle } from '../../../libs/redux/rule';

interface YesterdayDialogProps {
  evidenceList: Evidence[];
  onClose: () => void;
}

/** Edits the previous period of each commitment that has one. */
export function YesterdayDialog({
  evidenceList,
  onClose,
}: YesterdayDialogProps): ReactNode {
  const { t } = useTranslation('today');
  const save = useSave();
  const editableEvidence = evidenceList.filter(
    ({ periods }) => periods.length > 1,
  );

  return (
    <BottomDialog
      title={t('yesterday.title')}
      message={t(
        editableEvidence.length > 0 ? 'yesterday.message' : 'yesterday.empty',
      )}
      onClose={onClose}
    >
      <RowList>
        {editableEvidence.map(
          ({
            commitment: { id, text, frequency },
            periods: [, previousPeriod],
          }) => (
            <CheckRow
              key={id}
              title={text}
              subtitle={t('yesterday.period', {
                name: getEditablePeriodName(frequency, 1),
                date: formatPeriod(frequency, previousPeriod),
              })}
              isChecked={previousPeriod.isKept}
              onPress={() => save(saveCheckInToggle(id, previousPeriod.key))}
            />
          ),
        )}
      </RowList>
    </BottomDialog>
  );
}
