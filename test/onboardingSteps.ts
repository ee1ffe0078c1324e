import type { userEvent } from '@testing-library/react-native';
import { getButton, getCheckbox, getRadio } from './queries';

type User = ReturnType<typeof userEvent.setup>;

export async function openRuleBuilder(user: User, lifeStageLabel = 'Father') {
  await user.press(getButton('Begin'));
  await user.press(getRadio(new RegExp(`^${lifeStageLabel}`)));
  await user.press(getButton('Next'));
}

export async function toggleOptions(user: User, texts: string[]) {
  for (const text of texts) {
    await user.press(getCheckbox(new RegExp(`^${text}`)));
  }
}
