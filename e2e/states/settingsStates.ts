import type { Page } from '@playwright/test';
import {
  BACKUP_CONTENTS,
  chooseBackupFile,
  openSettings,
  typeDeleteConfirmation,
} from '../settingsSteps';
import type { ScreenState } from './screenState';

const query = { scenario: 'few-weeks' };

async function chooseFileInSettings(page: Page, contents?: string) {
  await openSettings(page, /^Back up or restore/);
  await chooseBackupFile(page, contents);
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings-filled', query, prepare: page => openSettings(page) },
  {
    name: 'settings-empty',
    query: { scenario: 'first-day', lifeStage: 'youngMan' },
    prepare: async page => {
      await openSettings(page);
      await page.getByText('About and privacy').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-region',
    query,
    prepare: page => openSettings(page, /^Church calendar, /),
  },
  {
    name: 'settings-export-refused',
    query: { scenario: 'unreadable-journal' },
    prepare: page => openSettings(page, /^Export journal/),
  },
  {
    name: 'settings-delete',
    query,
    prepare: page => openSettings(page, 'Delete all data'),
  },
  {
    name: 'settings-delete-typed',
    query,
    prepare: async page => {
      await openSettings(page);
      await typeDeleteConfirmation(page);
    },
  },
  {
    name: 'settings-about',
    query,
    prepare: page => openSettings(page, 'About and privacy'),
  },
  {
    name: 'settings-about-credits',
    query,
    prepare: async page => {
      await openSettings(page, 'About and privacy');
      await page.getByText(/^Material Design Icons/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-backup',
    query,
    prepare: page => openSettings(page, /^Back up or restore/),
  },
  {
    name: 'settings-restore',
    query,
    prepare: page =>
      openSettings(page, /^Back up or restore/, /^Restore from a backup/),
  },
  {
    name: 'settings-restore-confirm',
    query,
    prepare: page => chooseFileInSettings(page),
  },
  {
    name: 'settings-restore-onboarding',
    prepare: page => chooseBackupFile(page),
  },
  {
    name: 'settings-restore-unknown-format',
    query,
    prepare: page => chooseFileInSettings(page, '2025-06-24 — Untitled'),
  },
  {
    name: 'settings-restore-truncated',
    query,
    prepare: page => chooseFileInSettings(page, BACKUP_CONTENTS.slice(0, 900)),
  },
];
