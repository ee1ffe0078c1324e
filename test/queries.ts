import { screen } from '@testing-library/react-native';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getCheckbox(name: string | RegExp) {
  return screen.getByRole('checkbox', { name });
}

export function getRadio(name: string | RegExp) {
  return screen.getByRole('radio', { name });
}

export function getTab(name: string) {
  return screen.getByRole('tab', { name });
}
