import type { Page } from '@playwright/test';
import { pressControl } from '../fixtures';
import type { ScreenState } from './screenState';

type Step = (page: Page) => Promise<unknown>;

const SENTENCE = 'I walked home the long way and said a decade for my father. ';

function pressButton(name: string | RegExp): Step {
  return page =>
    page.getByRole('button', { name, exact: true }).first().click();
}

function fillField(label: string, text: string): Step {
  return page => page.getByLabel(label, { exact: true }).fill(text);
}

/** `steps` start from the Journal tab. */
function createState(
  name: string,
  steps: Step[] = [],
  scenario = 'few-weeks',
): ScreenState {
  return {
    name: `journal-${name}`,
    query: { scenario },
    prepare: async page => {
      await pressControl(page, 'tab', 'Journal');
      for (const runStep of steps) {
        await runStep(page);
      }
    },
  };
}

const typeLine = fillField('Line for today', 'Held my tongue at dinner.');
const openNewEntry = pressButton('New entry');
const openSavedEntry = pressButton(/After Confession/);

export const JOURNAL_STATES: ScreenState[] = [
  createState('empty', [], 'first-day'),
  createState('unreadable', [], 'unreadable-journal'),
  createState('line-typed', [typeLine]),
  createState('line-saved', [typeLine, pressButton('Save')]),
  createState('line-too-long', [
    fillField('Line for today', SENTENCE.repeat(5)),
  ]),
  createState(
    'line-save-failed',
    [
      typeLine,
      page => page.getByText('This draft isn’t stored yet').waitFor(),
      pressButton('Save'),
    ],
    'failing-storage',
  ),
  {
    name: 'journal-line-after-midnight',
    // Without `date`, the preview follows the browser's clock.
    query: { scenario: 'few-weeks', date: '' },
    prepare: async page => {
      await pressControl(page, 'tab', 'Journal');
      await typeLine(page);
      await page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
      await page.dispatchEvent('html', 'visibilitychange');
    },
  },
  createState('drafts', [
    openNewEntry,
    fillField('Entry', SENTENCE),
    pressButton('Back'),
  ]),
  createState('search-results', [
    pressButton('Search'),
    fillField('Search journal', 'mower'),
  ]),
  createState('search-no-results', [
    pressButton('Search'),
    fillField('Search journal', 'Compostela'),
  ]),
  createState('editor-new', [openNewEntry]),
  createState('editor-saved', [openSavedEntry]),
  createState('editor-line', [pressButton(/Quiet day/)]),
  createState('editor-too-long', [
    openNewEntry,
    fillField('Title', SENTENCE),
    fillField('Entry', SENTENCE.repeat(335)),
  ]),
  createState('editor-delete', [openSavedEntry, pressButton('Delete entry')]),
  createState('editor-discard', [
    openSavedEntry,
    fillField('Entry', SENTENCE),
    pressButton('Discard'),
  ]),
  createState('editor-unreadable', [openNewEntry], 'unreadable-journal'),
  createState('editor-reset-note', [
    pressButton('Reset'),
    pressButton('Note it in journal'),
  ]),
];
