import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  hasLargeText?: boolean;
}

const STANDARD_VARIANTS: Variant[] = [
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'light', colorScheme: 'light', width: 390, height: 844 },
];
const SIZE_VARIANTS: Variant[] = [
  { name: 'wide', colorScheme: 'light', width: 430, height: 932 },
  { name: 'narrow', colorScheme: 'light', width: 320, height: 640 },
  { name: 'large-text', colorScheme: 'dark', width: 320, height: 900, hasLargeText: true },
];
const VARIANTS = process.env.ALL_SIZES ? [...SIZE_VARIANTS, ...STANDARD_VARIANTS] : STANDARD_VARIANTS;
const LAYOUT_DELAY_MS = 250;

/** A browser has no system text size, so this doubles each text, up to the limits that `AppText` sets. */
function enlargeText(): void {
  const maxScales: Record<number, number> = { 11: 1.1, 20: 1.5, 28: 1.3, 36: 1.2 };
  const rules = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
  ].flatMap((element, index) => {
    const { fontFamily, fontSize } = getComputedStyle(element);
    if (!fontFamily.includes('Inter')) return [];
    const size = parseFloat(fontSize);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] { font-size: ${size * (maxScales[size] ?? (size > 36 ? 1 : 2))}px !important; line-height: 1.3 !important }`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), { id: 'large-text', textContent: rules.join('') }),
  );
}

/** Counts frames before and after the delay, so that a busy machine does not shorten it. */
async function waitForLayout(page: Page): Promise<void> {
  const waitForFrames = () =>
    new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  await page.evaluate(waitForFrames);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(waitForFrames);
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`),
  );
  expect.soft(findings, `Accessibility of ${name}`).toEqual([]);
}

/**
 * Saves the current screen as screenshots/<variant>/<name>.png, and checks its accessibility. `height` shows more
 * of a long screen. ALL_SIZES=1 adds 320 and 430 points wide, and large text.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { height }: { height?: number } = {},
): Promise<void> {
  for (const variant of VARIANTS) {
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.setViewportSize({ width: variant.width, height: height ?? variant.height });
    await waitForLayout(page);
    if (variant.hasLargeText) await page.evaluate(enlargeText).then(() => waitForLayout(page));
    await page.screenshot({ path: `screenshots/${variant.name}/${name}.png` });
    await page.evaluate(() => document.getElementById('large-text')?.remove());
  }
  await checkAccessibility(page, name);
}
