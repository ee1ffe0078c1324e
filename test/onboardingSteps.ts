import { getButton, getCheckbox, getRadio } from './queries';
import type { User } from './renderApp';

export async function openRuleBuilder(user: User) {
  await user.press(getButton('Begin'));
  await user.press(getRadio(/^Father/));
  await user.press(getButton('Next'));
}

export async function toggleOptions(user: User, texts: string[]) {
  for (const text of texts) {
    await user.press(getCheckbox(new RegExp(`^${text}`)));
  }
}
