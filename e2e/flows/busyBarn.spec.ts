import type { Page } from '@playwright/test';

import { getButton, openTab, pressButton } from '../support/actions';
import { getDateFromToday } from '../support/dates';
import { expect, test, TestAccount } from '../support/fixtures';

/** All 20 horses are due for the farrier today and for rabies tomorrow. The first 5 are also due for influenza. */
async function createBarn(): Promise<TestAccount> {
  const account = await TestAccount.create({ isPro: true });
  const vaccination = {
    type: 'vaccination',
    date: getDateFromToday(-180),
    nextDueDate: getDateFromToday(1),
  } as const;
  for (let number = 1; number <= 20; number += 1) {
    const horseId = await account.putRecord('horse', { name: `Horse ${String(number).padStart(2, '0')}` });
    await account.putRecord('healthEvent', {
      horseId,
      date: getDateFromToday(-42),
      nextDueDate: getDateFromToday(0),
    });
    await account.putRecord('healthEvent', { horseId, vaccineName: 'Rabies', ...vaccination });
    if (number <= 5)
      await account.putRecord('healthEvent', { horseId, vaccineName: 'Influenza', ...vaccination });
  }
  return account;
}

/** Each row as "<title>: <when>". */
async function listDueRows(page: Page): Promise<string[]> {
  const labels = await getButton(page, /^[^,]+ · (Horse \d+|\d+ horses), /).evaluateAll((rows) =>
    rows.map((row) => row.ariaLabel ?? ''),
  );
  return labels.map((label) => `${label.split(', ')[0]}: ${label.split(', ').at(-1)}`);
}

test('a 20-horse barn keeps the right due list through a farrier day, a vaccination day and a sale', async ({
  openDevice,
}) => {
  const page = await openDevice(await createBarn());
  await expect
    .poll(() => listDueRows(page))
    .toEqual(['Farrier · 20 horses: Due today', '2 vaccines · 20 horses: Tomorrow']);

  await test.step('the farrier sees all but one horse', async () => {
    await pressButton(page, /^Farrier · 20 horses/);
    await pressButton(page, '20 of 20 chosen');
    await page.getByRole('checkbox', { name: 'Horse 20' }).click();
    await pressButton(page, 'Log visit');
    await pressButton(page, 'Save for 19 horses');
    await expect
      .poll(() => listDueRows(page))
      .toEqual([
        'Farrier · Horse 20: Due today',
        '2 vaccines · 20 horses: Tomorrow',
        'Farrier · 19 horses: In 6 weeks',
      ]);
  });

  await test.step('each horse gets the vaccines that it was due', async () => {
    await pressButton(page, /^2 vaccines · 20 horses/);
    await pressButton(page, 'Log visit');
    await pressButton(page, 'Save 25 events');
    await expect
      .poll(() => listDueRows(page))
      .toEqual([
        'Farrier · Horse 20: Due today',
        'Farrier · 19 horses: In 6 weeks',
        'Influenza · 5 horses: In 6 months',
        'Rabies · 20 horses: In 1 year',
      ]);
  });

  await test.step('a horse is sold', async () => {
    await openTab(page, 'Horses');
    await pressButton(page, /^Horse 01/);
    await pressButton(page, 'Edit horse');
    await pressButton(page, 'Archive horse');
    await pressButton(page, /^Sold/);
    await expect(getButton(page, /^Restore/)).toBeVisible();
    await pressButton(page, 'Back');
    await openTab(page, 'Dashboard');
    await expect
      .poll(() => listDueRows(page))
      .toEqual([
        'Farrier · Horse 20: Due today',
        'Farrier · 18 horses: In 6 weeks',
        'Influenza · 4 horses: In 6 months',
        'Rabies · 19 horses: In 1 year',
      ]);
  });
});
