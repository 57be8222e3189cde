import { getField, getText, pressButton } from '../support/actions';
import { askQuestion, openAssistant, spendQuestions } from '../support/assistant';
import { expect, test, TestAccount } from '../support/fixtures';

test('acceptance 9: the 31st question of a day is blocked, and the counter shows 0', async ({
  openDevice,
}) => {
  const account = await TestAccount.create({ isPro: true });
  await spendQuestions(account, 29);
  const page = await openDevice(account);
  await openAssistant(page);
  await expect(getText(page, '1 of 30 left today')).toBeVisible();
  await askQuestion(page, 'When should I deworm my horse?');
  await expect(getText(page, /^From the built-in guides/)).toBeVisible();

  await askQuestion(page, 'How do I change feed safely?');

  await expect(page.getByRole('alert')).toContainText('You’ve used today’s 30 questions');
  await expect(getText(page, '0 of 30 left today')).toBeVisible();
  await expect(getField(page, 'Your question')).toHaveValue('How do I change feed safely?');
});

test('a long emergency answer is shown from its start', async ({ openDevice }) => {
  const page = await openDevice(await TestAccount.create({ isPro: true }), {
    viewport: { width: 320, height: 640 },
  });
  await openAssistant(page);
  await askQuestion(page, 'She is rolling, sweating and kicking at her belly');
  await expect(getText(page, 'This may be an emergency')).toBeInViewport({ ratio: 1 });
});

test('every suggested question is answered from a guide', async ({ openDevice }) => {
  const page = await openDevice(await TestAccount.create({ isPro: true }));
  await openAssistant(page);
  const expectedGuides = {
    'Spring vaccines': 'Seasonal vaccination',
    'Fitness plan': 'Fitness plans',
    'Feed change': 'Feeding and feed changes',
    Deworming: 'Deworming Rotation',
    Lameness: 'Lameness triage',
  };
  for (const [topic, guideTitle] of Object.entries(expectedGuides)) {
    await pressButton(page, new RegExp(`^${topic}`));
    await pressButton(page, 'Send');
    await expect(page.getByRole('link', { name: guideTitle }).first()).toBeVisible();
  }
});
