import { chromium } from '@playwright/test';
import { findChromiumPath } from '../chromium';
import { ICON_FILES } from './iconFiles';
import { createIconSvg } from './iconSvg';

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { path, pixelSize, layout } of ICON_FILES) {
      await page.setViewportSize({ width: pixelSize, height: pixelSize });
      await page.setContent(createIconSvg(layout));
      // An opaque screenshot has no alpha channel, which the App Store forbids in an icon.
      await page.screenshot({
        path,
        omitBackground: layout.backgroundShape !== 'square',
      });
    }
    console.log(`Wrote ${ICON_FILES.length} PNG files.`);
  } finally {
    await browser.close();
  }
}

generateIcons();
