import { screen } from '@testing-library/react-native';
import { getButton, getTab } from '../queries';
import { renderApp } from '../renderApp';

describe.each(['Today', 'Rule', 'Guides', 'Journal'])(
  'acceptance check 10: Reset from %s',
  initialTab => {
    it('opens Reset in one tap', async () => {
      const { user } = await renderApp({ initialTab });

      await user.press(getButton('Reset'));

      expect(screen.getByText('Breathe in')).toBeOnTheScreen();
    });

    it('returns to the same tab on Done', async () => {
      const { user } = await renderApp({ initialTab });
      await user.press(getButton('Reset'));

      await user.press(getButton('Done'));

      expect(getTab(initialTab)).toBeSelected();
    });
  },
);
