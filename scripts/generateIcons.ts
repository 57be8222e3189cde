/** Draws the app icon, adaptive icon, notification icon and splash image: a gold horseshoe. */
import { chromium } from '@playwright/test';

import { COLORS, GRADIENTS } from '../apps/mobile/constants/colors';
import { findChromium } from '../e2e/support/chromium';

const SHOE_PATH = `M-104 -286 L-214 -286 L-206 -226 C-262 -150 -292 -66 -292 20 C-292 186 -166 300 0 300
  C166 300 292 186 292 20 C292 -66 262 -150 206 -226 L214 -286 L104 -286 L92 -214
  C136 -148 164 -68 164 14 C164 112 96 172 0 172 C-96 172 -164 112 -164 14 C-164 -68 -136 -148 -92 -214 Z`;
const NAIL_HOLES = [
  [200, -104],
  [228, 12],
  [196, 130],
] as const;
const [GRADIENT_START, GRADIENT_END] = GRADIENTS.light.header;
const BACKGROUND = `<linearGradient id="header" x2="1" y2="1"><stop stop-color="${GRADIENT_START}"/>
  <stop offset="1" stop-color="${GRADIENT_END}"/></linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#header)"/>`;

function drawShoe(color: string, scale: number): string {
  const holes = NAIL_HOLES.flatMap(([x, y]) =>
    [x, -x].map((holeX) => `<circle cx="${holeX}" cy="${y}" r="20"/>`),
  );
  return `<mask id="holes"><path d="${SHOE_PATH}" fill="white" stroke="white" stroke-width="14" stroke-linejoin="round"/>
    ${holes.join('')}</mask>
    <g transform="scale(${scale})"><rect x="-320" y="-320" width="640" height="640" fill="${color}" mask="url(#holes)"/></g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, content: BACKGROUND + drawShoe(COLORS.light.accent, 1) },
  { name: 'adaptive-background', size: 1024, content: BACKGROUND },
  { name: 'adaptive-foreground', size: 1024, content: drawShoe(COLORS.light.accent, 0.72) },
  { name: 'splash-icon', size: 1024, content: drawShoe(COLORS.light.accent, 1) },
  { name: 'notification-icon', size: 96, content: drawShoe('white', 1.45) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="-512 -512 1024 1024" style="display:block">${content}</svg>`,
    );
    await page.screenshot({ path: `apps/mobile/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
