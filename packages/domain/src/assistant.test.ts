import openApi from '../../../apps/api/openapi.json';
import { MAX_QUESTION_LENGTH } from './assistant';

test('the longest question is the one that the server accepts', () => {
  expect(openApi.components.schemas.AssistantQuestion.properties.message.maxLength).toBe(MAX_QUESTION_LENGTH);
});
