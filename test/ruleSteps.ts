import { screen, within } from '@testing-library/react-native';
import type { User } from './renderApp';

export function pressReviewChoice(
  user: User,
  commitmentText: string,
  choice: 'Keep' | 'Drop' | 'Replace',
) {
  const group = within(screen.getByLabelText(commitmentText));
  return user.press(group.getByRole('radio', { name: choice }));
}
