import { pressControl } from '../fixtures';
import { chooseLifeStage, chooseRule } from '../onboardingSteps';
import type { ScreenState } from './screenState';

export const ONBOARDING_STATES: ScreenState[] = [
  { name: 'onboarding-welcome' },
  { name: 'onboarding-life-stage', prepare: chooseLifeStage },
  {
    name: 'onboarding-region',
    prepare: async page => {
      await chooseLifeStage(page);
      await pressControl(page, 'button', /^United States/);
    },
  },
  {
    name: 'onboarding-rule',
    prepare: page => chooseRule(page, ['Morning offering', 'Phone away']),
  },
  {
    name: 'onboarding-rule-limit',
    prepare: page =>
      chooseRule(page, [
        'Morning offering',
        'Examen',
        'Phone away',
        'Pray the Rosary',
        'Go to Confession',
        'Review the budget',
      ]),
  },
  {
    name: 'onboarding-custom-error',
    prepare: async page => {
      await chooseRule(page, []);
      await pressControl(page, 'button', 'Write your own');
      await page.getByRole('textbox').fill('Go');
      await pressControl(page, 'button', 'Add');
    },
  },
];
