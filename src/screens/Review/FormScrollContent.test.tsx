import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButtons } from '../../../test/steps';

it('scrolls to the label of the focused input when the keyboard opens', async () => {
  const { user } = await renderApp();
  await pressButtons(user, /^Weekly review/);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 700),
  });

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 300 },
    }),
  );

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 652,
    animated: true,
  });
});
