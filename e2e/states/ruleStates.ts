import type { Page } from '@playwright/test';
import { pressControl, pressButtons } from '../fixtures';
import { openRule } from '../ruleSteps';
import type { ScreenState } from './screenState';

/** Returns the state that pressing `buttonNames` reaches from the Rule tab. */
function createState(
  name: string,
  scenario: string,
  ...buttonNames: Array<string | RegExp>
): ScreenState {
  return {
    name,
    query: { scenario },
    prepare: page => openRule(page, ...buttonNames),
  };
}

async function changeRosaryFrequency(page: Page) {
  await openRule(page, /^Pray the Rosary/, 'Edit');
  await pressControl(page, 'radio', 'Daily');
}

const query = { scenario: 'few-weeks', date: '2025-07-16' };

export const RULE_STATES: ScreenState[] = [
  { name: 'rule-tab', query, prepare: page => openRule(page) },
  {
    name: 'rule-archived-list',
    query: { ...query, date: '2025-03-06' },
    prepare: async page => {
      await openRule(page);
      await page.getByText('Cold shower').scrollIntoViewIfNeeded();
    },
  },
  createState('rule-first-day', 'first-day'),
  createState('rule-month-away', 'month-away'),
  createState('rule-long', 'long-rule'),
  {
    name: 'rule-nothing-archived',
    query: { scenario: 'long-rule', date: '2025-09-14' },
    prepare: async page => {
      await openRule(page);
      await page.getByText('Nothing here yet').scrollIntoViewIfNeeded();
    },
  },
  createState('rule-corrupt', 'damaged-data'),
  createState('rule-add-refused', 'long-rule', 'Add a commitment'),
  createState(
    'rule-archive-picker',
    'long-rule',
    'Add a commitment',
    'Make room',
  ),
  {
    name: 'rule-history-daily',
    query,
    prepare: page => openRule(page, /^Morning offering/),
  },
  createState('rule-history-weekly', 'month-away', /^Pray the Rosary/),
  createState('rule-history-monthly', 'month-away', /^Go to Confession/),
  createState('rule-history-first-day', 'first-day', /^Morning offering/),
  createState('rule-history-long', 'long-rule', /^Kneel beside/),
  createState('rule-history-archived', 'few-weeks', /^Cold shower/),
  createState(
    'rule-history-archive-dialog',
    'long-rule',
    /^Kneel beside/,
    'Archive',
  ),
  {
    name: 'rule-history-archive-refused',
    query,
    prepare: async page => {
      await openRule(page, /^Phone away/, 'Archive', 'Archive commitment');
      await pressButtons(page, 'Back', /^Morning offering/, 'Archive');
    },
  },
  {
    name: 'rule-history-successor',
    query,
    prepare: async page => {
      await changeRosaryFrequency(page);
      await pressButtons(page, 'Start a new record');
    },
  },
  {
    name: 'rule-history-predecessor',
    query,
    prepare: async page => {
      await changeRosaryFrequency(page);
      await pressButtons(
        page,
        'Start a new record',
        /^Pray the Rosary, Weekly/,
      );
    },
  },
  createState('rule-editor-add', 'few-weeks', 'Add a commitment'),
  {
    name: 'rule-editor-save-failed',
    query: { scenario: 'failing-storage' },
    prepare: async page => {
      await openRule(page, 'Add a commitment');
      await pressControl(page, 'radio', /^Examen before bed/);
      await pressButtons(page, 'Add to your rule');
    },
  },
  createState(
    'rule-editor-too-short',
    'few-weeks',
    'Add a commitment',
    'Add to your rule',
  ),
  createState('rule-editor-edit', 'long-rule', /^Kneel beside/, 'Edit'),
  { name: 'rule-editor-new-frequency', query, prepare: changeRosaryFrequency },
  {
    name: 'rule-editor-discard-dialog',
    query,
    prepare: async page => {
      await changeRosaryFrequency(page);
      await pressButtons(page, 'Back');
    },
  },
];
