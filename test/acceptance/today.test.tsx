import { screen } from '@testing-library/react-native';
import { buildCheckIns, buildRule } from '../builders';
import { renderApp } from '../renderApp';

describe('acceptance check 2: the season', () => {
  it('shows Lent on Ash Wednesday 2025', async () => {
    await renderApp({ date: '2025-03-05' });

    expect(screen.getByText('Lent')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: the daily action', () => {
  it('shows the same action on a second launch of the same date', async () => {
    const { relaunchApp } = await renderApp();
    const firstActionText = screen.getByTestId('action-text').props.children;

    await relaunchApp();

    expect(screen.getByTestId('action-text')).toHaveTextContent(
      firstActionText,
    );
  });
});

describe('acceptance check 5: the evidence', () => {
  const options = {
    date: '2025-07-15',
    data: {
      commitments: buildRule(3, { startDate: '2025-07-05' }),
      checkins: buildCheckIns('offering', [
        '2025-07-06',
        '2025-07-09',
        '2025-07-10',
        '2025-07-12',
        '2025-07-13',
        '2025-07-15',
      ]),
    },
  };

  it('reads "Kept 5 of the last 7 days"', async () => {
    await renderApp(options);

    expect(screen.getByText('Kept 5 of the last 7 days')).toBeOnTheScreen();
  });

  it('shows no streak or score', async () => {
    await renderApp(options);

    expect(screen.queryByText(/streak|score|%/i)).toBeNull();
  });
});
