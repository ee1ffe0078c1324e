import type { Page } from '@playwright/test';
import { openApp } from '../fixtures';

/** One state of one screen. The screenshots and the accessibility tests visit every state. */
export interface ScreenState {
  name: string;
  query?: Record<string, string>;
  /** Navigates from the first screen to the state. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Longer than any transition in the app. */
const SETTLE_DURATION_MS = 400;

export async function openState(
  page: Page,
  { query, prepare }: ScreenState,
  fontScale = 1,
) {
  await openApp(page, { ...query, fontScale: String(fontScale) });
  await prepare?.(page);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}
