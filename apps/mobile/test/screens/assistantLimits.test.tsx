import { act, screen } from '@testing-library/react-native';

import { listAssistantMessages } from '@/lib/database/assistantMessages';
import {
  ANSWER_TEXT,
  askQuestion,
  buildAnswerResponse,
  createAssistantPhone,
  QUESTION,
} from '@/test/assistant';
import { buildErrorResponse } from '@/test/fakes/responses';
import { createPhone } from '@/test/phone';
import { advanceTime, press, renderApp, typeText } from '@/test/renderApp';

async function openAssistant(remaining?: number) {
  const phone = await createAssistantPhone(remaining);
  return { ...phone, ...(await renderApp(phone, '/assistant')) };
}

async function openOffline() {
  const phone = await openAssistant();
  act(() => phone.setOnline(false));
  await askQuestion();
  return phone;
}

/** Another phone used the last question, so only the refusal can bring the counter to 0. */
async function openAtLimit() {
  const phone = await openAssistant(1);
  phone.answerQuestion.mockResolvedValue(buildErrorResponse(429, 'assistant_limit_reached'));
  await askQuestion();
  return phone;
}

async function openAfterRefusal() {
  const phone = await openAssistant();
  phone.answerQuestion.mockResolvedValueOnce(buildErrorResponse(503, 'assistant_unavailable'));
  await askQuestion();
  return phone;
}

async function openWhileWaiting() {
  const phone = await openAssistant();
  phone.answerQuestion.mockReturnValue(new Promise(() => undefined));
  await askQuestion();
  return phone;
}

async function openLocked() {
  const phone = await createPhone();
  await phone.addRecord('provider', { phone: '+1 202 555 0117' });
  return { ...phone, ...(await renderApp(phone, '/assistant')) };
}

test('acceptance 9: the 31st question is blocked with the limit message, and the counter shows 0', async () => {
  await openAtLimit();
  expect(screen.getByRole('alert')).toHaveTextContent(/You’ve used today’s 30 questions/);
  expect(screen.getByText('0 of 30 left today')).toBeOnTheScreen();
});

test('an emergency is still answered at the limit', async () => {
  const { answerQuestion } = await openAssistant(0);
  answerQuestion.mockResolvedValue(buildAnswerResponse({ isEmergency: true, remaining: 0 }));
  await askQuestion('She is rolling and sweating');
  expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
});

test('offline, sending is disabled with a message', async () => {
  const { answerQuestion } = await openOffline();
  expect(screen.getByText(/The assistant needs a connection/)).toBeOnTheScreen();
  expect(answerQuestion).not.toHaveBeenCalled();
});

test('the kept question can be sent once the connection returns', async () => {
  const { setOnline } = await openOffline();
  act(() => setOnline(true));
  await advanceTime();
  await press('Send');
  expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
});

test('a refusal says to try again later, and is neither counted nor stored', async () => {
  const { database } = await openAfterRefusal();
  expect(screen.getByRole('alert')).toHaveTextContent(/Try again later/);
  expect(screen.getByText('30 of 30 left today')).toBeOnTheScreen();
  expect(await listAssistantMessages(database, null)).toEqual([]);
});

test('an unreachable server says to try again later', async () => {
  const { answerQuestion } = await openAssistant();
  answerQuestion.mockRejectedValue(new TypeError('Network request failed'));
  await askQuestion();
  expect(screen.getByRole('alert')).toHaveTextContent(/Try again later/);
});

test.each([openOffline, openAtLimit, openAfterRefusal])('%p keeps the typed question', async (openState) => {
  await openState();
  expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('a question of 2,000 characters is sent, with an emoji counted as one', async () => {
  const { answerQuestion } = await openAssistant();
  await askQuestion(`${'a'.repeat(1999)}🐴`);
  expect(answerQuestion).toHaveBeenCalledTimes(1);
});

test('a longer question is refused with its excess', async () => {
  const { answerQuestion } = await openAssistant();
  await askQuestion('a'.repeat(2003));
  expect(screen.getByRole('alert')).toHaveTextContent(/3 characters over the limit of 2000\./);
  expect(answerQuestion).not.toHaveBeenCalled();
});

test('leaving with an unsent question asks first', async () => {
  await openAssistant();
  await typeText('Your question', QUESTION);
  await press('Back');
  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('Call vet opens the Emergency Card when the vets cannot be read', async () => {
  const phone = await createAssistantPhone();
  phone.disk.failingStatements = /FROM providers/;
  const { getPathname } = await renderApp(phone, '/assistant');
  await press('Call vet');
  expect(getPathname()).toBe('/emergency');
});

test('a free user gets the lock, which opens the Paywall', async () => {
  const { getPathname } = await openLocked();
  expect(screen.queryByLabelText('Your question')).toBeNull();
  await press('Go Pro');
  expect(getPathname()).toBe('/paywall');
});

describe.each([openOffline, openAtLimit, openAfterRefusal, openWhileWaiting, openLocked])(
  '%p',
  (openState) => {
    test('one tap calls the vet', async () => {
      const { services } = await openState();
      await press('Call vet');
      expect(services.openUrl).toHaveBeenCalledWith('tel:+12025550117');
    });

    test('one tap opens the Emergency Card', async () => {
      const { getPathname } = await openState();
      await press('Emergency Card');
      expect(getPathname()).toBe('/emergency');
    });
  },
);
