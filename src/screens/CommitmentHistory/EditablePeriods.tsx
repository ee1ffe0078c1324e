import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../../libs/components/CheckRow';
import { ListCard } from '../../../libs/components/ListCard';
import { Section } from '../../../libs/components/Section';
import {
  EDITABLE_PERIOD_COUNT,
  type Evidence,
} from '../../../libs/core/rule/evidence';
import {
  formatPeriod,
  getEditablePeriodName,
} from '../../../libs/localization/periodLabels';
import { useSave } from '../../../libs/providers/useSave';
import { saveCheckInToggle } from '../../../libs/redux/rule';

export function EditablePeriods({
  evidence,
}: {
  evidence: Evidence;
}): ReactNode {
  const { t } = useTranslation('rule');
  const save = useSave();
  const { id, frequency } = evidence.commitment;
  return (
    <Section title={t('history.editableTitle')}>
      <ListCard>
        {evidence.periods
          .slice(0, EDITABLE_PERIOD_COUNT)
          .map((period, index) => (
            <CheckRow
              key={period.key}
              title={getEditablePeriodName(frequency, index)}
              subtitle={formatPeriod(frequency, period)}
              isChecked={period.isKept}
              onPress={() => save(saveCheckInToggle(id, period.key))}
            />
          ))}
      </ListCard>
    </Section>
  );
}
