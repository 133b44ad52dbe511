/** `npm run indexes:write`: rewrites the composite indexes from the source, and keeps the field overrides. */
import { writeFileSync } from 'node:fs';

import { fieldOverrides } from '../../firestore.indexes.json';
import { listRequiredIndexes } from './required-indexes';

writeFileSync('firestore.indexes.json', JSON.stringify({ indexes: listRequiredIndexes(), fieldOverrides }));
