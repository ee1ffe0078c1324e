import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../../libs/components/CheckRow';
import { ListCard } from '../../../libs/components/ListCard';
import { Section } from '../../../libs/components/Section';
import { getEvidenceLabel } from '../../../libs/localization/evidenceLabels';
import { getEditablePeriodName } from '../../../libs/localization/periodLabels';
import { useToday } from '../../../libs/providers/TodayProvider';
import { useSave } from '../../../libs/providers/useSave';
import { useAppSelector } from '../../../libs/redux/hooks';
import { saveCheckInToggle, selectEvidence } from '../../../libs/redux/rule';
import { YesterdayDialog } from './YesterdayDialog';

export function RuleChecklist(): ReactNode {
  const { t } = useTranslation('today');
  const save = useSave();
  const today = useToday();
  const evidenceList = useAppSelector(state => selectEvidence(state, today));
  const [isYesterdayOpen, setIsYesterdayOpen] = useState(false);

  if (evidenceList.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('ruleTitle')}
      action={{
        label: t('yesterday.title'),
        onPress: () => setIsYesterdayOpen(true),
      }}
    >
      <ListCard>
        {evidenceList.map(evidence => {
          const { id, text, frequency } = evidence.commitment;
          const [currentPeriod] = evidence.periods;
          return (
            <CheckRow
              key={id}
              title={text}
              subtitle={getEvidenceLabel(evidence)}
              toggleLabel={
                frequency === 'daily'
                  ? undefined
                  : getEditablePeriodName(frequency, 0)
              }
              isChecked={currentPeriod.isKept}
              onPress={() => save(saveCheckInToggle(id, currentPeriod.key))}
            />
          );
        })}
      </ListCard>
      {isYesterdayOpen && (
        <YesterdayDialog
          evidenceList={evidenceList}
          onClose={() => setIsYesterdayOpen(false)}
        />
      )}
    </Section>
  );
}
