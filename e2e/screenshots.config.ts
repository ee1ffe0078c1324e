import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import { SMALL_PHONE, STANDARD_PHONE } from './fixtures';

const DEVICES = [
  { name: 'standard', phone: STANDARD_PHONE, fontScale: 1 },
  { name: 'small', phone: SMALL_PHONE, fontScale: 1 },
  { name: 'large-text', phone: STANDARD_PHONE, fontScale: 2 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'screenshots.ts',
  projects: DEVICES.flatMap(({ name, phone, fontScale }) =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${name}-${colorScheme}`,
      metadata: { fontScale },
      use: { ...phone, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
