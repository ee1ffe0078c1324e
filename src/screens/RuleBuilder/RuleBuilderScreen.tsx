import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommitmentInput } from '../../../libs/common/models';
import type { RootScreenProps } from '../../../libs/common/routes';
import { Header } from '../../../libs/components/Header';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { SubmitButton } from '../../../libs/components/SubmitButton';
import { validateActiveCount } from '../../../libs/core/rule/ruleValidation';
import { useSave } from '../../../libs/providers/useSave';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectLifeStage } from '../../../libs/redux/profile';
import { saveRule, selectActiveCommitments } from '../../../libs/redux/rule';
import { RuleCountStatus } from '../shared/RulePicker/RuleCountStatus';
import { RulePicker } from '../shared/RulePicker/RulePicker';
import { UnsavedRuleGuard } from '../shared/UnsavedRuleGuard';

/** Completes a rule that corrupt data left with fewer than three commitments. */
export function RuleBuilderScreen({
  navigation,
}: RootScreenProps<'RuleBuilder'>): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const lifeStage = useAppSelector(selectLifeStage);
  const storedRule = useAppSelector(selectActiveCommitments);
  const [rule, setRule] = useState<CommitmentInput[]>(storedRule);
  const [isSaved, setIsSaved] = useState(false);

  async function handleSave(): Promise<void> {
    setIsSaved(await save(saveRule(rule)));
  }

  const footer = (
    <>
      <RuleCountStatus chosenCount={rule.length} />
      <SubmitButton
        label={t('ruleBuilder.saveRule')}
        disabled={validateActiveCount(rule.length) !== undefined}
        onSubmit={handleSave}
      />
    </>
  );
  return (
    <Screen header={<Header />} footer={footer}>
      <ScrollContent>
        <RulePicker lifeStage={lifeStage} rule={rule} onChange={setRule} />
      </ScrollContent>
      <UnsavedRuleGuard
        isDirty={rule !== storedRule}
        isSaved={isSaved}
        onLeave={navigation.goBack}
      />
    </Screen>
  );
}
