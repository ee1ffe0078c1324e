import { screen, within } from '@testing-library/react-native';
import { buildSettings } from '../../../test/builders';
import { getButton, getRadio } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';

async function renderCalendar(date = '2025-12-14', data = {}) {
  const app = await renderApp({ date, data });
  await app.user.press(getButton('Calendar'));
  return app;
}

function getSelectedCell() {
  return screen.getByRole('radio', { checked: true });
}

function listSelectedDayTexts() {
  return within(screen.getByTestId('selected-day'))
    .getAllByText(/./)
    .map(text => text.props.children);
}

describe('month grid', () => {
  it('opens with today selected', async () => {
    await renderCalendar();

    expect(getSelectedCell()).toHaveAccessibleName(
      'Today, Sunday, December 14, 3rd Sunday of Advent, Rose, Sunday Mass',
    );
  });

  it('labels a day with its date, title, color and tags', async () => {
    await renderCalendar();

    expect(getRadio(/December 25,/)).toHaveAccessibleName(
      'Thursday, December 25, Christmas, White, Solemnity, Holy day of obligation',
    );
  });

  it('follows the calendar region', async () => {
    await renderCalendar('2025-03-04', {
      settings: buildSettings({ calendarRegion: 'ireland' }),
    });

    expect(getRadio(/March 17,/)).toHaveAccessibleName(
      /Solemnity, Holy day of obligation$/,
    );
  });

  it.each([
    ['Next month', 'January 2026'],
    ['Previous month', 'November 2025'],
  ])('moves with "%s" to %s', async (buttonName, expectedMonth) => {
    const { user } = await renderCalendar();

    await user.press(getButton(buttonName));

    expect(
      screen.getByRole('heading', { name: expectedMonth }),
    ).toBeOnTheScreen();
  });

  it('selects the first day of another month', async () => {
    const { user } = await renderCalendar('2025-01-31');

    await user.press(getButton('Next month'));

    expect(getSelectedCell()).toHaveAccessibleName(/^Saturday, February 1,/);
  });

  it.each(['Go to today', 'Previous month'])(
    'returns from the next month to today with "%s"',
    async buttonName => {
      const { user } = await renderCalendar();
      await user.press(getButton('Next month'));

      await user.press(getButton(buttonName));

      expect(getSelectedCell()).toHaveAccessibleName(
        /^Today, Sunday, December 14,/,
      );
    },
  );

  it('writes nothing when a day is selected', async () => {
    const { storage, user } = await renderCalendar();
    storage.writeCount = 0;

    await user.press(getRadio(/December 8,/));

    expect(storage.writeCount).toBe(0);
  });
});

describe('selected day', () => {
  it('shows the date, title, season, color, tags and Gospel', async () => {
    const { user } = await renderCalendar('2025-03-04');

    await user.press(getRadio(/March 5,/));

    expect(listSelectedDayTexts()).toEqual([
      'Wednesday, March 5',
      'Ash Wednesday',
      'Lent',
      'Violet',
      'Fast and abstinence',
      'Gospel: Matthew 6:1–6, 16–18',
    ]);
  });

  it('omits the Gospel on Holy Saturday', async () => {
    await renderCalendar('2025-04-19');

    expect(screen.getByTestId('selected-day')).not.toHaveTextContent(/Gospel/);
  });
});

describe('upcoming days', () => {
  it('lists the next five solemnities and fast days', async () => {
    await renderCalendar('2025-03-04');

    const rows = screen.getAllByRole('button', { name: / · / });
    expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
      'Ash Wednesday, Wed, Mar 5 · Fast and abstinence, Tomorrow',
      'Saint Joseph, Wed, Mar 19 · Solemnity, 15 days',
      'The Annunciation, Tue, Mar 25 · Solemnity, 21 days',
      'Good Friday, Fri, Apr 18 · Fast and abstinence, 45 days',
      'Easter Sunday, Sun, Apr 20 · Solemnity, 47 days',
    ]);
  });

  it('names the obligation of a holy day', async () => {
    await renderCalendar();

    expect(
      screen.getByText(/^Thu, Dec 25 · Holy day of obligation/),
    ).toBeOnTheScreen();
  });

  it('selects the day of a pressed row', async () => {
    const { user } = await renderCalendar();

    await user.press(getButton(/^Epiphany,/));

    expect(getSelectedCell()).toHaveAccessibleName(
      /^Sunday, January 4, Epiphany,/,
    );
  });
});
