import type { Page } from '@playwright/test';

import { getText, pressButton, tapRating } from '../support/actions';
import { getDateFromToday } from '../support/dates';
import { expect, test, TestAccount } from '../support/fixtures';

async function createBarn(horseCount: number) {
  const account = await TestAccount.create({ isPro: true });
  const providerId = await account.putRecord('provider', { name: 'Oakridge Forge', role: 'farrier' });
  for (let index = 1; index < horseCount; index += 1)
    await account.putRecord('horse', { name: `Horse ${index}` });
  const horseId = await account.putRecord('horse');
  await account.putRecord('ride', {
    horseId,
    discipline: 'Trail',
    durationMin: 70,
    startedAt: new Date(Date.now() - 86_400_000).toISOString(),
  });
  await account.putRecord('healthEvent', {
    horseId,
    providerId,
    shoeType: 'Full set',
    cost: 180,
    date: getDateFromToday(-42),
    nextDueDate: getDateFromToday(0),
  });
  return { account, horseId, providerId };
}

async function countTaps(page: Page, performJob: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    addEventListener('pointerdown', () => (taps.count += 1), { capture: true });
    return taps;
  });
  await performJob();
  await expect(getText(page, / saved$/)).toBeVisible();
  return counter.evaluate((taps) => taps.count);
}

test('a ride like the last one takes 3 taps', async ({ openDevice }) => {
  const { account, horseId } = await createBarn(3);
  const page = await openDevice(account);
  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'Log ride');
    await tapRating(page, 6);
    await pressButton(page, 'Save ride');
  });
  expect(tapCount).toBe(3);
  await expect
    .poll(async () => (await account.pullAll()).rides)
    .toContainEqual(expect.objectContaining({ horseId, discipline: 'Trail', durationMin: 70, rating: 6 }));
});

test('a due farrier visit takes 3 taps', async ({ openDevice }) => {
  const { account, providerId } = await createBarn(3);
  const page = await openDevice(account);
  const tapCount = await countTaps(page, async () => {
    await pressButton(page, /^Farrier · Juniper/);
    await pressButton(page, 'Log visit');
    await pressButton(page, 'Save event');
  });
  expect(tapCount).toBe(3);
  await expect
    .poll(async () => (await account.pullAll()).healthEvents)
    .toContainEqual(
      expect.objectContaining({ date: getDateFromToday(0), providerId, shoeType: 'Full set', cost: 180 }),
    );
});

test('a farrier visit for each of 50 horses takes at most 5 taps', async ({ openDevice }) => {
  const { account } = await createBarn(50);
  const page = await openDevice(account);
  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'Log health event');
    await page.getByRole('checkbox', { name: 'All horses' }).click();
    await pressButton(page, 'Save for 50 horses');
  });
  expect(tapCount).toBeLessThanOrEqual(5);
  await expect.poll(async () => (await account.pullAll()).healthEvents.length).toBe(51);
});
