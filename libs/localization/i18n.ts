import { createInstance } from 'i18next';
import calendar from './en/calendar.json';
import common from './en/common.json';
import guides from './en/guides.json';
import journal from './en/journal.json';
import liturgy from './en/liturgy.json';
import onboarding from './en/onboarding.json';
import reset from './en/reset.json';
import review from './en/review.json';
import rule from './en/rule.json';
import settings from './en/settings.json';
import today from './en/today.json';

const englishResources = {
  calendar,
  common,
  guides,
  journal,
  liturgy,
  onboarding,
  reset,
  review,
  rule,
  settings,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
});
