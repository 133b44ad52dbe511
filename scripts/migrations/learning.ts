import { getCollection } from '../../functions/src/core/firestore';
import { migrateDocuments, type Migration } from './migration';

export const moduleRetirementMigration: Migration = {
  name: 'modules.isRetired',
  run: ({ db }) =>
    migrateDocuments(getCollection(db, 'modules'), ({ isRetired }) => ({ isRetired: isRetired === true })),
};
