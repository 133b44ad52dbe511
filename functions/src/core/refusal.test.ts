import { requireData } from './firestore';
import { requireOwner } from './refusal';

function getResponse(action) {
  try {
    action();
  } catch (error) {
    return error.toJSON();
  }
}

test.each([
  ['a missing document', () => requireData({ data: () => undefined, ref: { path: 'shifts/a' } })],
  ['another user’s document', () => requireOwner('owner', { id: 'stranger' })],
])('%s gets the not_found response, without details', (_description, action) => {
  expect(getResponse(action)).toEqual({
    status: 'NOT_FOUND',
    message: 'not_found',
    details: { reason: 'not_found' },
  });
});
