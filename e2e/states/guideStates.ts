import type { Page } from '@playwright/test';
import { pressControl } from '../fixtures';
import {
  addExamenToRule,
  openGuide,
  openGuidesTab,
  openSection,
} from '../guideSteps';
import type { ScreenState } from './screenState';

const scenario = 'few-weeks';

async function openGuideAtSources(page: Page, title: string) {
  await openGuide(page, title);
  await page.getByRole('heading', { name: 'Sources' }).scrollIntoViewIfNeeded();
}

export const GUIDE_STATES: ScreenState[] = [
  {
    name: 'guides-young-man',
    query: { scenario, lifeStage: 'youngMan', date: '2025-03-05' },
    prepare: openGuidesTab,
  },
  {
    name: 'guides-husband',
    query: { scenario, lifeStage: 'husband', date: '2025-03-19' },
    prepare: openGuidesTab,
  },
  {
    name: 'guides-father',
    query: { scenario, date: '2025-07-17' },
    prepare: openGuidesTab,
  },
  {
    name: 'guides-safety',
    query: { scenario, date: '2025-03-05' },
    prepare: page => openGuide(page, 'Smoke alarms'),
  },
  {
    name: 'guides-contents',
    query: { scenario },
    prepare: async page => {
      await openGuide(page, 'The first three minutes');
      await pressControl(page, 'button', 'Contents');
    },
  },
  {
    name: 'guides-rosary',
    query: { scenario, date: '2025-03-19' },
    prepare: page => openGuide(page, 'The Rosary'),
  },
  {
    name: 'guides-prayers',
    query: { scenario, date: '2025-12-14' },
    prepare: async page => {
      await openGuide(page, 'The Rosary');
      await openSection(page, 'The prayers');
    },
  },
  {
    name: 'guides-suggestion',
    query: { scenario },
    prepare: page => openGuideAtSources(page, 'Praying with your wife'),
  },
  { name: 'guides-added', query: { scenario }, prepare: addExamenToRule },
  {
    name: 'guides-rule-full',
    query: { scenario: 'long-rule' },
    prepare: addExamenToRule,
  },
  {
    name: 'guides-save-failed',
    query: { scenario: 'failing-storage' },
    prepare: addExamenToRule,
  },
];
