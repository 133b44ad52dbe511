import { getCollection } from '../../functions/src/core/firestore';
import { migrateDocuments, type Migration } from './migration';

export const threadMigration: Migration = {
  name: 'Mark the threads that have messages',
  run: ({ db }) =>
    migrateDocuments(getCollection(db, 'threads'), ({ lastMessage }) =>
      lastMessage ? { hasMessages: true } : {},
    ),
};
