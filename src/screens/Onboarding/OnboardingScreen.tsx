import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { OnboardingParamList } from '../../../libs/common/routes';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectActiveCommitments } from '../../../libs/redux/rule';
import { selectSettings } from '../../../libs/redux/settings';
import { RestoreScreen } from '../shared/Restore/RestoreScreen';
import { useStackOptions } from '../shared/useStackOptions';
import { FirstRuleStep } from './FirstRuleStep';
import { LifeStageStep } from './LifeStageStep';
import type { OnboardingFormValues } from './onboardingForm';
import { WelcomeStep } from './WelcomeStep';

const Stack = createNativeStackNavigator<OnboardingParamList>();

/** One form over three steps. The steps are a stack, so Android's back button and the iOS swipe return one step. */
export function OnboardingScreen(): ReactNode {
  const stackOptions = useStackOptions();
  const { calendarRegion } = useAppSelector(selectSettings);
  const storedRule = useAppSelector(selectActiveCommitments);
  const form = useForm<OnboardingFormValues>({
    defaultValues: { lifeStage: null, calendarRegion, rule: [] },
  });

  // Commitments remain when only the profile was lost. They arrive late if their first read failed.
  useEffect(() => {
    if (storedRule.length > 0) {
      form.setValue('rule', storedRule);
    }
  }, [form, storedRule]);

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Welcome" component={WelcomeStep} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="LifeStage" component={LifeStageStep} />
        <Stack.Screen name="FirstRule" component={FirstRuleStep} />
      </Stack.Navigator>
    </FormProvider>
  );
}
