import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import type { LearningModule } from '../../domain/learning/module';
import type { Message } from '../../domain/messages/thread';

export function buildMessage(senderId: string, sentAt: number, overrides: Partial<Message> = {}): Message {
  return {
    senderId,
    text: 'Use the back door on Saffron Passage.',
    shiftId: null,
    outboxId: randomUUID(),
    sentAt: Timestamp.fromMillis(sentAt),
    ...overrides,
  };
}

/** Defaults to a published module. */
export function buildModule(now: number, overrides: Partial<LearningModule> = {}): LearningModule {
  return {
    id: randomUUID(),
    title: 'Knife care',
    body: 'A sharp knife is a safe knife.\n# Every shift\n- Hone the edge before prep.',
    isPublished: true,
    isRetired: false,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}
