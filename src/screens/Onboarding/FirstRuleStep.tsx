import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OnboardingStepProps } from '../../../libs/common/routes';
import { Header } from '../../../libs/components/Header';
import { Screen } from '../../../libs/components/Screen';
import { ScrollContent } from '../../../libs/components/ScrollContent';
import { SubmitButton } from '../../../libs/components/SubmitButton';
import { validateActiveCount } from '../../../libs/core/rule/ruleValidation';
import { useSave } from '../../../libs/providers/useSave';
import { saveOnboarding } from '../../../libs/redux/profile';
import { RuleCountStatus } from '../shared/RulePicker/RuleCountStatus';
import { RulePicker } from '../shared/RulePicker/RulePicker';
import { StorageNotices } from '../shared/StorageNotices';
import type { OnboardingFormValues } from './onboardingForm';
import { StepDots } from './StepDots';

export function FirstRuleStep({
  route,
}: OnboardingStepProps<'FirstRule'>): ReactNode {
  const { lifeStage } = route.params;
  const { t } = useTranslation('onboarding');
  const save = useSave();
  const { control, getValues } = useFormContext<OnboardingFormValues>();
  const { field } = useController({ control, name: 'rule' });

  const footer = (
    <>
      <RuleCountStatus chosenCount={field.value.length} />
      <StepDots stepNumber={3} />
      <SubmitButton
        label={t('rule.continue')}
        disabled={validateActiveCount(field.value.length) !== undefined}
        onSubmit={() => save(saveOnboarding({ ...getValues(), lifeStage }))}
      />
    </>
  );
  return (
    <Screen header={<Header />} footer={footer}>
      <ScrollContent>
        <StorageNotices />
        <RulePicker
          lifeStage={lifeStage}
          rule={field.value}
          onChange={field.onChange}
        />
      </ScrollContent>
    </Screen>
  );
}
