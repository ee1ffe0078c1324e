import { screen } from '@testing-library/react-native';
import { saveEntry } from '../../../libs/redux/journal';
import { buildUserData } from '../../../test/builders';
import { AndroidLimitStorage } from '../../../test/fakes/androidLimitStorage';
import {
  buildLineEntry,
  buildLongDraft,
  buildLongEntry,
} from '../../../test/journalBuilders';
import { renderJournal } from '../../../test/journalSteps';
import { loadStore } from '../../../test/loadStore';
import { getButton } from '../../../test/queries';
import { setFieldText } from '../../../test/steps';

const EMPTY_TITLE = 'No entries yet. Write one line.';
const data = {
  journal: [
    buildLongEntry(),
    buildLineEntry('2025-06-24', 'Met Łukasz.'),
    buildLineEntry('2025-07-14'),
  ],
};

function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: /, 2025, / })
    .map(row => row.props.accessibilityLabel);
}

function renderWithUnreadableKey(key) {
  return renderJournal({ data, unreadableKeys: [key] });
}

describe('the list', () => {
  it('shows the empty state without entries', async () => {
    await renderJournal();

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  it('shows a notice instead of the empty state when the journal is unreadable', async () => {
    await renderWithUnreadableKey('journal');

    expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
  });

  it('hides the line field while drafts are unreadable', async () => {
    await renderWithUnreadableKey('drafts');

    expect(screen.queryByLabelText('Line for today')).toBeNull();
  });

  it('orders entries newest first', async () => {
    await renderJournal({ data });

    expect(listRowLabels()).toEqual([
      'Monday, July 14, 2025, Quiet day.',
      'Sunday, July 13, 2025, Who is my neighbor, I own a mower.',
      'Tuesday, June 24, 2025, Met Łukasz.',
    ]);
  });

  it('has one heading per month', async () => {
    await renderJournal({ data });

    expect(
      screen
        .getAllByRole('heading', { name: /2025$/ })
        .map(heading => heading.props.children),
    ).toEqual(['July 2025', 'June 2025']);
  });

  it('holds 110 entries of 20,000 characters and a later line under the Android row limit', async () => {
    const storage = new AndroidLimitStorage(buildUserData());
    const { store } = await loadStore({ storage });
    for (let index = 0; index < 110; index++) {
      await store.dispatch(
        saveEntry(
          buildLongDraft({ id: `entry-${index}`, body: 'a'.repeat(20_000) }),
        ),
      );
    }
    const { user, relaunchApp } = await renderJournal({ storage });
    setFieldText('Line for today', 'Quiet day.');
    await user.press(getButton('Save'));

    await relaunchApp();
    await user.press(getButton('Search'));

    expect(screen.getByText('111 entries')).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function searchJournal(query) {
    const app = await renderJournal({ data });
    await app.user.press(getButton('Search'));
    setFieldText('Search journal', query);
    return app;
  }

  it('lists only the matching entries', async () => {
    await searchJournal('lukasz');

    expect(listRowLabels()).toEqual(['Tuesday, June 24, 2025, Met Łukasz.']);
  });

  it('underlines the match', async () => {
    await searchJournal('lukasz');

    expect(screen.getByText('Łukasz')).toHaveStyle({
      textDecorationLine: 'underline',
    });
  });

  it('shows the no-results state', async () => {
    await searchJournal('.*');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it('lists every entry after Clear search', async () => {
    const { user } = await searchJournal('Compostela');

    await user.press(getButton('Clear search'));

    expect(listRowLabels()).toHaveLength(3);
  });

  it('updates the results after an edit', async () => {
    const { user } = await searchJournal('mower');
    await user.press(getButton(/Who is my neighbor/));
    setFieldText('Entry', 'I own a rake.');

    await user.press(getButton('Save'));

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });
});
