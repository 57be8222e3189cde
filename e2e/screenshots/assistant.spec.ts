import type { Route } from '@playwright/test';

import { getField, getText, pressButton } from '../support/actions';
import { askQuestion, openAssistant, spendQuestions } from '../support/assistant';
import { captureScreen } from '../support/capture';
import { expect, SEEDED_FREE, test, TestAccount } from '../support/fixtures';

const LONG_NAME = 'Wolfeschlegelstein of Llanfairpwllgwyngy';

async function createProAccount() {
  const account = await TestAccount.create({ isPro: true });
  await account.putRecord('provider', { phone: '+1 202 555 0117' });
  await account.putRecord('horse', { weightKg: 565, color: 'Bay' });
  await account.putRecord('horse', { name: LONG_NAME });
  return account;
}

test('answers', async ({ openDevice }) => {
  const page = await openDevice(await createProAccount());
  await openAssistant(page);
  await captureScreen(page, 'assistant-empty');
  await pressButton(page, /^Ask about: /);
  await captureScreen(page, 'assistant-horses');
  await page.getByRole('radio', { name: 'Juniper' }).click();
  await askQuestion(page, 'How much hay does she need?');
  await expect(getText(page, '29 of 30 left today')).toBeVisible();
  await captureScreen(page, 'assistant-answer');
  await page.getByRole('link').first().click();
  await captureScreen(page, 'article');
  await pressButton(page, 'Back');
  await askQuestion(page, 'She is rolling, sweating and kicking at her belly');
  await expect(getText(page, 'This may be an emergency')).toBeVisible();
  await captureScreen(page, 'assistant-emergency');
  await pressButton(page, 'Clear chat');
  await captureScreen(page, 'assistant-clear');
});

test('questions that get no answer', async ({ openDevice }) => {
  const account = await createProAccount();
  const page = await openDevice(account);
  await openAssistant(page);
  await pressButton(page, /^Ask about: /);
  await page.getByRole('radio', { name: LONG_NAME }).click();
  const heldRequest = new Promise<Route>((resolve) => void page.route('**/assistant', resolve, { times: 1 }));
  await askQuestion(page, 'How do I change feed safely?');
  await captureScreen(page, 'assistant-waiting');
  await (await heldRequest).abort();
  await expect(getText(page, /Try again later/)).toBeVisible();
  await captureScreen(page, 'assistant-failed');
  await pressButton(page, 'Send');
  await expect(getText(page, '29 of 30 left today')).toBeVisible();
  await spendQuestions(account, 29);
  await askQuestion(page, 'When should I deworm?');
  await expect(getText(page, '0 of 30 left today')).toBeVisible();
  await captureScreen(page, 'assistant-limit');
  await page.context().setOffline(true);
  await captureScreen(page, 'assistant-offline');
  await getField(page, 'Your question').fill('She has been a little quiet lately. '.repeat(60));
  await captureScreen(page, 'assistant-too-long');
});

test('the lock', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_FREE);
  await page.goto('/assistant');
  await expect(getText(page, 'Part of Pro')).toBeVisible();
  await captureScreen(page, 'assistant-locked');
});
