import {
  countSentMessage,
  formatMessagePreview,
  getCounterpartName,
  getSendLimitResetTime,
  isFromOwnSide,
} from './thread-rules';

const supportThread = {
  kind: 'support',
  participantIds: ['amara'],
  participantNames: { amara: 'Amara Okafor' },
};

test('names the team as the counterpart of a support thread’s user', () => {
  expect(getCounterpartName(supportThread, 'amara')).toBe('Hotpass team');
});

test('names the user as a recruiter’s counterpart', () => {
  expect(getCounterpartName(supportThread, 'grace')).toBe('Amara Okafor');
});

test('puts a colleague’s reply on a recruiter’s own side', () => {
  expect(isFromOwnSide(supportThread, 'idris', 'grace')).toBe(true);
});

test('puts the user’s message on the side opposite a recruiter', () => {
  expect(isFromOwnSide(supportThread, 'amara', 'grace')).toBe(false);
});

test('shortens a preview to 140 characters without splitting an emoji', () => {
  expect(formatMessagePreview('🔥'.repeat(141))).toBe(`${'🔥'.repeat(139)}…`);
});

describe('a sender with 30 messages in a row', () => {
  const thread = { sendCounter: { senderId: 'amara', messageCount: 30, resetsAt: 5000 } };

  test('waits for the end of the hour', () => {
    expect(getSendLimitResetTime(thread, 'amara', 4999)).toBe(5000);
  });

  test('can send when the hour has ended', () => {
    expect(getSendLimitResetTime(thread, 'amara', 5000)).toBeNull();
  });

  test('can send after a reply', () => {
    const answeredThread = countSentMessage(thread, { senderId: 'priya', sentAt: 1000 });

    expect(getSendLimitResetTime(answeredThread, 'amara', 2000)).toBeNull();
  });
});
