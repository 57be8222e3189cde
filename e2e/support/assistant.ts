import { sendRequest } from '@hoofnote/api-client';
import type { Page } from '@playwright/test';

import { getField, openTab, pressButton } from './actions';
import type { TestAccount } from './fixtures';

export async function openAssistant(page: Page): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, /^Assistant/);
}

export async function askQuestion(page: Page, question: string): Promise<void> {
  await getField(page, 'Your question').fill(question);
  await pressButton(page, 'Send');
}

/** Asks `count` questions as another device would. */
export async function spendQuestions(account: TestAccount, count: number): Promise<void> {
  const body = { message: 'How much hay does a horse need?' };
  for (let index = 0; index < count; index++) {
    await sendRequest((signal) => account.api.POST('/assistant', { body, signal }));
  }
}
