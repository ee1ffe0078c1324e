import { screen, type userEvent, within } from '@testing-library/react-native';
import { getButton } from './queries';

type User = ReturnType<typeof userEvent.setup>;

export async function pressButtons(
  user: User,
  ...names: Array<string | RegExp>
) {
  for (const name of names) {
    await user.press(getButton(name));
  }
}

export function pressReviewChoice(
  user: User,
  commitmentText: string,
  choice: 'Keep' | 'Drop' | 'Replace',
) {
  const group = within(screen.getByLabelText(commitmentText));
  return user.press(group.getByRole('radio', { name: choice }));
}
