import { pressControl } from '../fixtures';
import type { ScreenState } from './screenState';

const scenario = 'few-weeks';

export const TODAY_STATES: ScreenState[] = [
  {
    name: 'today-violet',
    query: { scenario, date: '2025-03-05' },
    prepare: page => pressControl(page, 'checkbox', /^Morning offering/),
  },
  {
    name: 'today-white',
    query: { scenario, date: '2025-03-19' },
    prepare: page => pressControl(page, 'checkbox', 'Done'),
  },
  { name: 'today-green', query: { scenario, date: '2025-07-13' } },
  { name: 'today-red', query: { scenario, date: '2025-07-25' } },
  { name: 'today-rose', query: { scenario, date: '2025-12-14' } },
  { name: 'today-feria', query: { scenario, date: '2025-07-16' } },
  {
    name: 'today-first-day',
    query: { scenario: 'first-day', date: '2027-01-09' },
  },
  {
    name: 'today-month-away',
    query: { scenario: 'month-away', date: '2025-07-17' },
  },
  {
    name: 'today-long-rule',
    query: { scenario: 'long-rule' },
    prepare: page => pressControl(page, 'checkbox', /^Make a careful/),
  },
  {
    name: 'today-yesterday',
    query: { scenario },
    prepare: page => pressControl(page, 'button', 'Yesterday'),
  },
  {
    name: 'today-yesterday-empty',
    query: { scenario: 'first-day' },
    prepare: page => pressControl(page, 'button', 'Yesterday'),
  },
  {
    name: 'storage-save-failed',
    query: { scenario: 'failing-storage' },
    prepare: page => pressControl(page, 'checkbox', 'Done'),
  },
  { name: 'storage-corrupt', query: { scenario: 'damaged-data' } },
  {
    name: 'storage-rule-builder',
    query: { scenario: 'damaged-data' },
    prepare: page => pressControl(page, 'button', 'Choose your rule'),
  },
  {
    name: 'storage-unreadable-journal',
    query: { scenario: 'unreadable-journal' },
  },
  {
    name: 'storage-unreadable-profile',
    query: { scenario: 'unreadable-profile' },
  },
  { name: 'storage-newer-version', query: { scenario: 'newer-version' } },
  {
    name: 'reset',
    query: { scenario },
    prepare: page => pressControl(page, 'button', 'Reset'),
  },
  {
    name: 'reset-finished',
    query: { scenario },
    prepare: async page => {
      await page.clock.install();
      await pressControl(page, 'button', 'Reset');
      while (!(await page.getByText('Be still').isVisible())) {
        await page.clock.fastForward(6000);
      }
    },
  },
];
