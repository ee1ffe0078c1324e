import { screen } from '@testing-library/react-native';
import { FakeStorage } from '../../../test/fakes/fakeStorage';
import { renderJournal } from '../../../test/journalSteps';
import { getButton, getTab } from '../../../test/queries';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { setFieldText } from '../../../test/steps';

async function openNote(user) {
  await user.press(getButton('Reset'));
  await user.press(getButton('Note it in journal'));
}

it('saves the prefilled note as a long entry', async () => {
  const { user, storage } = await renderApp();
  await openNote(user);

  await user.press(getButton('Save'));

  expect(storage.readJson('journal')).toMatchObject([
    { kind: 'long', date: '2025-07-15', title: 'After a reset' },
  ]);
});

it('replaces the Reset route, so Back returns to the tab', async () => {
  const { user } = await renderApp();
  await openNote(user);

  await user.press(getButton('Back'));

  expect(getTab('Today')).toBeSelected();
});

it('stores no draft for an unedited note', async () => {
  const { user, storage } = await renderApp();
  await openNote(user);

  await advanceTime(1000);

  expect(storage.readJson('drafts')).toEqual([]);
});

it('does not restore the prefill after both fields are cleared', async () => {
  const { user } = await renderApp();
  await openNote(user);

  setFieldText('Title', '');
  setFieldText('Entry', '');

  expect(screen.getByLabelText('Entry')).toHaveDisplayValue('');
});

it('returns to an open editor with its text', async () => {
  const { user } = await renderJournal();
  await user.press(getButton('New entry'));
  setFieldText('Entry', 'The long way home.');
  await openNote(user);

  await user.press(getButton('Save'));

  expect(screen.getByLabelText('Entry')).toHaveDisplayValue(
    'The long way home.',
  );
});

it('is not offered during onboarding', async () => {
  const { user } = await renderApp({ storage: new FakeStorage() });

  await user.press(getButton('Reset'));

  expect(screen.queryByText('Note it in journal')).toBeNull();
});
