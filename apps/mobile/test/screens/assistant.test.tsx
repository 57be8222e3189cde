import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  type AssistantMessage,
  listAssistantMessages,
  storeAssistantMessages,
} from '@/lib/database/assistantMessages';
import { PAGE_SIZE } from '@/lib/database/conditions';
import { saveRecords } from '@/store/recordThunks';
import {
  ANSWER_TEXT,
  askQuestion,
  buildAnswerResponse,
  createAssistantPhone,
  QUESTION,
} from '@/test/assistant';
import { advanceTime, press, renderApp, typeText } from '@/test/renderApp';

async function openAssistant() {
  const phone = await createAssistantPhone();
  return { ...phone, ...(await renderApp(phone, '/assistant')) };
}

test('an answer is shown, and the input is emptied', async () => {
  await openAssistant();
  await askQuestion();
  expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
});

test('the counter follows the server’s count', async () => {
  await openAssistant();
  expect(screen.getByText('30 of 30 left today')).toBeOnTheScreen();
  await askQuestion();
  expect(screen.getByText('29 of 30 left today')).toBeOnTheScreen();
});

test.each([
  ['guides', 'From the built-in guides. General guidance only. In an emergency, call your vet.'],
  ['model', 'General guidance only. In an emergency, call your vet.'],
] as const)('an answer from the %s ends with "%s"', async (source, expectedText) => {
  const { answerQuestion } = await openAssistant();
  answerQuestion.mockResolvedValue(buildAnswerResponse({ source }));
  await askQuestion();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an emergency answer leads with calling the vet', async () => {
  const { answerQuestion, services } = await openAssistant();
  answerQuestion.mockResolvedValue(buildAnswerResponse({ isEmergency: true }));
  await askQuestion();
  expect(screen.getByText('This may be an emergency')).toBeOnTheScreen();
  await press('Call Valley Equine');
  expect(services.openUrl).toHaveBeenCalledWith('tel:+12025550117');
});

test.each([
  ['emergency-choke', 'Choke'],
  ['feeding-changes', 'Changing feed'],
])('the link to %s opens that section', async (sectionId, expectedHeading) => {
  const { answerQuestion } = await openAssistant();
  answerQuestion.mockResolvedValue(buildAnswerResponse({ guideSectionIds: ['unknown', sectionId] }));
  await askQuestion();
  await press(new RegExp(`: ${expectedHeading}$`), 'link');
  expect(screen.getAllByRole('heading')[1]).toHaveTextContent(expectedHeading);
});

test('a suggestion fills the input without spending a question', async () => {
  const { answerQuestion } = await openAssistant();
  await press(/^Feed change/);
  expect(screen.getByDisplayValue('How do I change feed safely?')).toBeOnTheScreen();
  expect(answerQuestion).not.toHaveBeenCalled();
});

test('a double tap asks once', async () => {
  const { answerQuestion } = await openAssistant();
  await typeText('Your question', QUESTION);
  const button = screen.getByRole('button', { name: 'Send' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(answerQuestion).toHaveBeenCalledTimes(1);
});

describe('horse context', () => {
  test('a question has no horse by default', async () => {
    const { answerQuestion } = await openAssistant();
    await askQuestion(`  ${QUESTION}\n`);
    expect(answerQuestion).toHaveBeenCalledWith({ message: QUESTION, horseId: null });
  });

  test('the last of 50 horses can be chosen', async () => {
    const phone = await createAssistantPhone();
    for (let index = 1; index < 50; index++) await phone.addRecord('horse', { name: `Horse ${index}` });
    const horseId = await phone.addRecord('horse', { name: 'Zephyr' });
    await renderApp(phone, '/assistant');
    await press('Ask about: No horse');
    await press('Zephyr', 'radio');
    await askQuestion();
    expect(phone.answerQuestion).toHaveBeenCalledWith({ message: QUESTION, horseId });
  });

  test('deleting the chosen horse keeps its messages and drops the context', async () => {
    const phone = await createAssistantPhone();
    const id = await phone.addRecord('horse');
    const { store } = await renderApp(phone, `/assistant?horseId=${id}`);
    await askQuestion();
    await act(() => store.dispatch(saveRecords([{ action: 'delete', type: 'horse', id }])));
    await advanceTime();
    await askQuestion('And water?');
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(phone.answerQuestion.mock.calls).toEqual([
      [{ message: QUESTION, horseId: id }],
      [{ message: 'And water?', horseId: null }],
    ]);
  });
});

describe('history', () => {
  test('the chat is still there after a restart', async () => {
    const phone = await openAssistant();
    await askQuestion();
    phone.unmount();
    await renderApp(phone, '/assistant');
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
  });

  test('Clear chat removes every message once it is confirmed', async () => {
    const { database } = await openAssistant();
    await askQuestion();
    await press('Clear chat');
    await press('Clear all messages');
    expect(screen.queryByText(ANSWER_TEXT)).toBeNull();
    expect(await listAssistantMessages(database, null)).toEqual([]);
  });

  test('an answer that cannot be stored is still shown', async () => {
    const { disk } = await openAssistant();
    disk.failingStatements = /INSERT INTO assistant_messages/;
    await askQuestion();
    expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn’t keep this answer/)).toBeOnTheScreen();
  });

  test('older messages load without repeats after a new answer', async () => {
    const phone = await createAssistantPhone();
    const storedTexts = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => `Question ${index}`);
    const shared = { role: 'user', horseId: null, details: null, createdAt: '2027-04-01T09:00:00Z' } as const;
    await storeAssistantMessages(
      phone.database,
      storedTexts.map((text) => ({ ...shared, id: text, text })),
    );
    await renderApp(phone, '/assistant');
    await askQuestion();
    const list = screen.getByLabelText('Messages');
    expect(list.props.data).toHaveLength(PAGE_SIZE + 2);
    fireEvent(list, 'endReached');
    await advanceTime();
    const listedTexts = list.props.data.map((message: AssistantMessage) => message.text);
    expect(listedTexts).toEqual([...storedTexts, QUESTION, ANSWER_TEXT].reverse());
  });
});
