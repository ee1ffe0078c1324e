import { fireEvent, screen } from '@testing-library/react-native';
import { getButton } from './queries';
import type { User } from './renderApp';

export async function pressButtons(
  user: User,
  ...names: Array<string | RegExp>
) {
  for (const name of names) {
    await user.press(getButton(name));
  }
}

/** Replaces the text of a field in one change event, as a paste does. */
export function setFieldText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
