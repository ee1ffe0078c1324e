import { CALENDAR_STATES } from './calendarStates';
import { GUIDE_STATES } from './guideStates';
import { JOURNAL_STATES } from './journalStates';
import { ONBOARDING_STATES } from './onboardingStates';
import { REVIEW_STATES } from './reviewStates';
import { RULE_STATES } from './ruleStates';
import { SETTINGS_STATES } from './settingsStates';
import { TODAY_STATES } from './todayStates';

export const SCREEN_STATES = [
  ...ONBOARDING_STATES,
  ...TODAY_STATES,
  ...CALENDAR_STATES,
  ...RULE_STATES,
  ...REVIEW_STATES,
  ...GUIDE_STATES,
  ...JOURNAL_STATES,
  ...SETTINGS_STATES,
];
