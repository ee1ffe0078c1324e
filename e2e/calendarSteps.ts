import type { Page } from '@playwright/test';
import { pressControl } from './fixtures';

export function openCalendar(page: Page) {
  return pressControl(page, 'button', 'Calendar');
}
