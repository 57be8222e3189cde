import type { components } from '@hoofnote/api-client';
import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';

import { buildResponse, routeRequests } from './fakes/responses';
import { createPhone } from './phone';
import { press, typeText } from './renderApp';

export const QUESTION = 'How much hay does she need?';
export const ANSWER_TEXT = 'Feed about 9 kg of hay a day.';

export function buildAnswerResponse(fields: Partial<components['schemas']['AssistantAnswer']> = {}) {
  return buildResponse({
    text: ANSWER_TEXT,
    remaining: 29,
    source: 'guides',
    isEmergency: false,
    guideSectionIds: [],
    ...fields,
  });
}

/** A Pro phone with a vet. `answerQuestion` stands in for `POST /assistant`, and receives the request body. */
export async function createAssistantPhone(remaining = 30) {
  const phone = await createPhone({ proExpiresAt: PRO_EXPIRES_AT });
  await phone.addRecord('provider', { phone: '+1 202 555 0117' });
  const answerQuestion = jest.fn(async (_body: unknown) => buildAnswerResponse());
  phone.services.fetch.mockImplementation(
    routeRequests({
      'GET /assistant/usage': () => buildResponse({ remaining }),
      'POST /assistant': async (request) => answerQuestion(await request.json()),
    }),
  );
  return { ...phone, answerQuestion };
}

export async function askQuestion(question = QUESTION) {
  await typeText('Your question', question);
  await press('Send');
}
