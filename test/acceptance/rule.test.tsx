import { screen } from '@testing-library/react-native';
import { buildRule } from '../builders';
import { renderApp } from '../renderApp';
import { pressButtons } from '../steps';

describe('acceptance check 6: the minimum commitment count', () => {
  it('refuses to archive one of 3 active commitments, with the limit message', async () => {
    const { user, storage } = await renderApp({ initialTab: 'Rule' });

    await pressButtons(user, /^Morning offering/, 'Archive');

    expect(
      screen.getByText(
        'A rule needs 3 to 5 commitments. Add one before you archive this one.',
      ),
    ).toBeOnTheScreen();
    expect(storage.readJson('commitments')).toEqual(buildRule(3));
  });
});
