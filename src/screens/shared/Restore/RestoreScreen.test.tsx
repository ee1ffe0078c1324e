import { screen } from '@testing-library/react-native';
import { FakeStorage } from '../../../../test/fakes/fakeStorage';
import backupVersion1 from '../../../../test/fixtures/backupVersion1.json';
import { getButton, getCheckbox } from '../../../../test/queries';
import { renderApp } from '../../../../test/renderApp';
import {
  BACKUP_CONTENTS,
  buildPickedFile,
  chooseBackupFile,
  openSettings,
} from '../../../../test/settingsSteps';

async function openBackup(options) {
  const app = await openSettings(options);
  await app.user.press(getButton(/^Back up or restore/));
  return app;
}

it('restores from onboarding and opens Today', async () => {
  const app = await renderApp({ storage: new FakeStorage() });
  await chooseBackupFile(app);

  await app.user.press(getButton('Restore'));

  expect(getCheckbox(/^Pray the Angelus/)).toBeOnTheScreen();
});

it('warns in onboarding when data outlived a lost profile', async () => {
  const app = await renderApp({ data: { profile: null } });

  await chooseBackupFile(app);

  expect(getButton('Replace and restore')).toBeOnTheScreen();
});

it('summarizes the backup and the data that it will replace', async () => {
  await chooseBackupFile(await openBackup());

  expect(screen.getByText('Made on July 1, 2025')).toBeOnTheScreen();
  expect(screen.getByText('2 journal entries')).toBeOnTheScreen();
  expect(
    screen.getByText('Latest on Jun 30, 2025 · 1 draft'),
  ).toBeOnTheScreen();
  expect(screen.getByText('No journal entries')).toBeOnTheScreen();
});

it('writes nothing when the confirmation is cancelled', async () => {
  const app = await openBackup();
  const previousValues = new Map(app.storage.values);
  await chooseBackupFile(app);

  await app.user.press(getButton('Cancel'));

  expect(app.storage.values).toEqual(previousValues);
});

it('opens Today without the notice about the replaced data', async () => {
  const app = await openBackup({ data: { journal: '[{"id":' } });
  await chooseBackupFile(app);

  await app.user.press(getButton('Replace and restore'));

  expect(getCheckbox(/^Pray the Angelus/)).toBeOnTheScreen();
  expect(screen.queryByText('Some saved data was damaged')).toBeNull();
});

it('keeps the confirmation open when the write fails', async () => {
  const app = await openBackup();
  await chooseBackupFile(app);
  app.storage.failNextWrite();

  await app.user.press(getButton('Replace and restore'));

  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
  expect(screen.getByText('No journal entries')).toBeOnTheScreen();
});

it.each([
  ['Find your backup file', { status: 'cancelled' }],
  ['That file is too large', { status: 'tooLarge' }],
  ['That file wouldn’t open', new Error('Invalid UTF-8 detected')],
  ['That file is empty', buildPickedFile('')],
  [
    'That file isn’t a backup',
    buildPickedFile('2025-06-24 — Untitled\nText\n\n'),
  ],
  [
    'That backup is cut short or altered',
    buildPickedFile(BACKUP_CONTENTS.slice(0, 900)),
  ],
  [
    'That backup is from a newer version',
    buildPickedFile(JSON.stringify({ ...backupVersion1, schemaVersion: 2 })),
  ],
  [
    /your journal can’t be read/,
    buildPickedFile(BACKUP_CONTENTS.replace('"Quiet day."', '7')),
  ],
  [
    /your journal lists the same item twice/,
    buildPickedFile(BACKUP_CONTENTS.replace('entry-2', 'entry-1')),
  ],
])('shows "%s" and writes nothing', async (expectedText, result) => {
  const app = await openBackup();
  const previousValues = new Map(app.storage.values);

  await chooseBackupFile(app, result);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(app.storage.values).toEqual(previousValues);
});
