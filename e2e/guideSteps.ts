import type { Page } from '@playwright/test';
import { pressControl } from './fixtures';

export function openGuidesTab(page: Page) {
  return pressControl(page, 'tab', 'Guides');
}

export async function openGuide(page: Page, title: string) {
  await openGuidesTab(page);
  await pressControl(page, 'button', new RegExp(`^${title},`));
}

export async function openSection(page: Page, heading: string) {
  await pressControl(page, 'button', 'Contents');
  await pressControl(page, 'button', heading);
}

export async function addExamenToRule(page: Page) {
  await openGuide(page, 'The examen');
  await pressControl(page, 'button', 'Add to my rule');
}
