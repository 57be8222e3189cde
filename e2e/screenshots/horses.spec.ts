import type { Page } from '@playwright/test';

import { getButton, getField, getText, openTab, pickDate, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { getDateFromToday } from '../support/dates';
import { expect, test, TestAccount } from '../support/fixtures';

const LONG_NAME = 'Wintermeadow Midsummer Night’s Dream III';
const COLORS = ['Bay', 'Gray', 'Chestnut', 'Black', 'Palomino'];

async function openHorse(page: Page, name: string) {
  await openTab(page, 'Horses');
  await pressButton(page, new RegExp(`^${name}`));
  await expect(getButton(page, 'Edit horse')).toBeVisible();
}

async function addJuniper(account: TestAccount) {
  const horseId = await account.putRecord('horse', {
    breed: 'Irish Sport Horse',
    color: 'Bay',
    sex: 'mare',
    heightHands: 16.2,
    birthYear: 2016,
    feed: 'Hay, and 500 g of balancer twice a day',
    tack: '17.5 inch dressage saddle, loose-ring snaffle',
    microchip: '985141000123456',
    medicalAlerts: 'Allergic to penicillin',
  });
  await Promise.all([
    account.putRecord('ride', { horseId }),
    account.putRecord('healthEvent', {
      horseId,
      date: getDateFromToday(-44),
      nextDueDate: getDateFromToday(-2),
      cost: 180,
    }),
    account.putRecord('healthEvent', {
      horseId,
      type: 'deworming',
      date: getDateFromToday(-30),
      nextDueDate: getDateFromToday(61),
    }),
    account.putRecord('healthEvent', {
      horseId,
      type: 'vaccination',
      vaccineName: '5-way',
      date: getDateFromToday(-60),
      nextDueDate: getDateFromToday(122),
    }),
    ...[
      [-400, 538],
      [-300, 552],
      [-150, 571],
      [-90, 560],
      [-10, 565],
    ].map(([dayOffset, weightKg]) =>
      account.putRecord('healthEvent', {
        horseId,
        type: 'weight',
        date: getDateFromToday(dayOffset!),
        weightKg,
      }),
    ),
  ]);
}

test.slow();

test('a horse with history', async ({ openDevice }) => {
  const account = await TestAccount.create({ isPro: true });
  await addJuniper(account);
  await account.putRecord('horse', { name: LONG_NAME, color: 'Gray', breed: 'Connemara', birthYear: 2019 });
  await account.putRecord('horse', { name: 'Pippin', color: 'Chestnut', archiveReason: 'retired' });
  const page = await openDevice(account);
  await openTab(page, 'Horses');
  await captureScreen(page, 'horses');
  await openHorse(page, 'Juniper');
  await captureScreen(page, 'horse');
  await pressButton(page, /^Weight: /);
  await captureScreen(page, 'weight-trend');
  await pressButton(page, 'Back');
  await openTab(page, 'Upcoming');
  await captureScreen(page, 'horse-upcoming', { height: 1200 });
  await pressButton(page, 'Feed, tack, ownership and ID');
  await pressButton(page, 'Care at a glance');
  await openTab(page, 'Timeline');
  await captureScreen(page, 'horse-expanded', { height: 1900 });
  await pressButton(page, 'Edit horse');
  await pressButton(page, 'More details');
  await captureScreen(page, 'horse-form-edit', { height: 1700 });
  await pressButton(page, 'Delete horse');
  await captureScreen(page, 'horse-delete');
  await pressButton(page, 'Archive instead');
  await captureScreen(page, 'horse-archive');
  await pressButton(page, 'Sold');
  await captureScreen(page, 'horse-archived');
});

test('a new horse', async ({ openDevice }) => {
  const page = await openDevice(await TestAccount.create());
  await openTab(page, 'Horses');
  await captureScreen(page, 'horses-empty');
  await pressButton(page, 'Add horse');
  await getField(page, 'Height').fill('15.5');
  await pressButton(page, 'Save horse');
  await captureScreen(page, 'horse-form-errors');
  await getField(page, 'Name').fill(LONG_NAME);
  await getField(page, 'Height').fill('15.2');
  await pressButton(page, 'Save horse');
  await pickDate(page, 'Farrier', getDateFromToday(-50));
  await pickDate(page, 'Deworming', getDateFromToday(-20));
  await captureScreen(page, 'care-dates');
  await pressButton(page, 'Skip');
  await pressButton(page, 'Discard');
  await openHorse(page, LONG_NAME);
  await captureScreen(page, 'horse-new');
  await pressButton(page, /^Weight: /);
  await captureScreen(page, 'weight-trend-empty');
  await page.goto('/horse?id=missing');
  await expect(getText(page, 'Not found')).toBeVisible();
  await captureScreen(page, 'horse-not-found');
});

test('a large barn', async ({ openDevice }) => {
  const account = await TestAccount.create({ isPro: true });
  const horseIds = [];
  for (let index = 0; index < 50; index++) {
    const name = index === 2 ? 'Aldermeadow Midsummer Night’s Dream XIII' : `Horse ${index + 10}`;
    const horseId = await account.putRecord('horse', { name, color: COLORS[index % COLORS.length] });
    if (index < 6)
      await account.putRecord('healthEvent', {
        horseId,
        date: getDateFromToday(-45),
        nextDueDate: getDateFromToday(index * 4 - 3),
      });
    horseIds.push(horseId);
  }
  await account.putRecord('healthEvent', { horseId: horseIds[0], type: 'weight', weightKg: 512 });
  for (let index = 0; index < 1000; index++) {
    const weightKg = Math.round(540 + index / 30 + 18 * Math.sin(index / 58) + 3 * Math.sin(index * 2));
    const date = getDateFromToday(index - 1000);
    await account.putRecord('healthEvent', { horseId: horseIds[1], type: 'weight', date, weightKg });
  }
  const page = await openDevice(account);
  await openTab(page, 'Horses');
  await expect(getButton(page, 'Horse 10, Farrier, 3 days overdue')).toBeVisible();
  await captureScreen(page, 'horses-large-barn');
  for (const [name, fileName] of [
    ['Horse 10', 'weight-trend-one'],
    ['Horse 11', 'weight-trend-many'],
  ] as const) {
    await openHorse(page, name);
    await pressButton(page, /^Weight: /);
    await expect(page.getByRole('img', { name: /^Chart of (1|1000) weight/ })).toBeVisible();
    await captureScreen(page, fileName);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  }
  await getField(page, 'Search horses').fill('zebra');
  await captureScreen(page, 'horses-no-match');
});
