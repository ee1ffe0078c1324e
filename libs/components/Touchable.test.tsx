import { fireEvent, screen } from '@testing-library/react-native';
import { getButton, getTab } from '../../test/queries';
import { renderApp } from '../../test/renderApp';

function tapControl(control, pageX, timestamp) {
  fireEvent.press(control, { nativeEvent: { pageX, pageY: 780, timestamp } });
}

it.each([
  [120, 5, 'Today'],
  [400, 5, 'Guides'],
  [120, 60, 'Guides'],
])(
  'a tap on Guides %i ms and %i pt after closing Reset leaves %s selected',
  async (delayMs, distance, expectedTab) => {
    await renderApp();
    fireEvent.press(getButton('Reset'));

    tapControl(getButton('Done'), 200, 0);
    tapControl(getTab('Guides'), 200 + distance, delayMs);

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(
      expectedTab,
    );
  },
);
