import type { Page } from '@playwright/test';
import { openCalendar } from '../calendarSteps';
import { pressControl } from '../fixtures';
import type { ScreenState } from './screenState';

const scenario = 'few-weeks';

async function openCalendarDay(page: Page, label: RegExp) {
  await openCalendar(page);
  await pressControl(page, 'radio', label);
}

export const CALENDAR_STATES: ScreenState[] = [
  {
    name: 'calendar-advent',
    query: { scenario, date: '2025-12-14' },
    prepare: openCalendar,
  },
  {
    name: 'calendar-six-weeks',
    query: { scenario, date: '2025-03-04' },
    prepare: page => openCalendarDay(page, /March 19,/),
  },
  {
    name: 'calendar-holy-week',
    query: { scenario, date: '2025-04-13', region: 'general' },
    prepare: page => openCalendarDay(page, /April 18,/),
  },
  {
    name: 'calendar-feria',
    query: { scenario, date: '2025-09-17', region: 'general' },
    prepare: openCalendar,
  },
  {
    name: 'calendar-upcoming',
    query: { scenario, date: '2025-09-17', region: 'general' },
    prepare: async page => {
      await openCalendar(page);
      await page
        .getByRole('button', { name: /^Christmas,/ })
        .scrollIntoViewIfNeeded();
    },
  },
];
