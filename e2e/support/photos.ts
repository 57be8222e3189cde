import type { Page } from '@playwright/test';

import { pressButton } from './actions';

/** Draws a 3200 × 2400 JPEG: a landscape, or pure white, which is the worst case for white text. */
export async function drawPhoto(page: Page, subject: 'landscape' | 'white' = 'landscape'): Promise<Buffer> {
  const dataUrl = await page.evaluate((isWhite) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3200, height: 2400 });
    const context = canvas.getContext('2d')!;
    const circles = [
      [isWhite ? '#ffffff' : '#a8d4f2', 1600, 1200, 3000],
      ['#fff3c4', 2400, 700, 220],
      ['#8fbf6a', 600, 3700, 2500],
      ['#5f9a4c', 2900, 3900, 2600],
    ] as const;
    for (const [color, x, y, radius] of circles.slice(0, isWhite ? 1 : undefined)) {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    }
    return canvas.toDataURL('image/jpeg');
  }, subject === 'white');
  return Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
}

export async function choosePhoto(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await fileChooser).setFiles({ name: 'horse.jpg', mimeType: 'image/jpeg', buffer });
}
