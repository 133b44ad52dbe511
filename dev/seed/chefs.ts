/** Seed data: the verification queue, then the documents and public profile of every chef seeded so far. */
import { readFile } from 'node:fs/promises';

import { DOCUMENT_ID_FIELDS, DOCUMENT_KINDS, type DocumentKind } from '../../domain/chefs/chef-document';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { HOUR_MS, MINUTE_MS } from '../../domain/core/durations';
import { addDocument } from '../../functions/src/chefs/document-store';
import { refreshPublicChefProfile } from '../../functions/src/chefs/public-profile';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollection, listData } from '../../functions/src/core/firestore';
import { buildChefProfile } from '../builders/accounts';
import { buildEarlierRatings } from './chef-reviews';
import { saveChef, saveDocuments } from './writers/document-writers';

const SPECIMEN_PATHS: Record<DocumentKind, string> = {
  right_to_work: 'dev/seed/specimens/passport.jpg',
  food_hygiene: 'dev/seed/specimens/certificate.jpg',
};

function buildUnverifiedChefs(now: number): ChefProfile[] {
  const chefs: Partial<ChefProfile>[] = [
    {
      id: 'ifeoma',
      fullName: 'Ifeoma Adeyemi',
      level: 'cdp',
      cuisines: ['West African', 'Modern British'],
      skills: ['Grill', 'Sauces', 'Breakfast'],
      workTypes: ['temp', 'perm'],
      foodHygieneDocumentId: 'food-hygiene-ifeoma',
      submittedAt: now - 27 * HOUR_MS,
    },
    {
      id: 'bartholomew',
      fullName: 'Bartholomew Llewellyn-Papadopoulos de la Fuente',
      level: 'head',
      postcode: 'M1 1AE',
      lat: 53.483,
      lng: -2.231,
      minRatePence: 2400,
      cuisines: ['Mediterranean'],
      skills: ['Menu planning', 'Banqueting'],
      submittedAt: now - 5 * HOUR_MS,
    },
    {
      id: 'yuki',
      fullName: 'Yuki Morimoto',
      level: 'demi',
      postcode: 'SE1 7PB',
      lat: 51.503,
      lng: -0.119,
      cuisines: ['Japanese'],
      skills: ['Fish', 'Larder'],
      submittedAt: now - 25 * MINUTE_MS,
    },
    {
      id: 'declan',
      fullName: 'Declan Marsh',
      level: 'commis',
      minRatePence: 1300,
      verification: 'rejected',
      rejectReason:
        'Glare hides the expiry date on your passport. Please take the photo again without the flash.',
      submittedAt: now - 20 * HOUR_MS,
    },
  ];
  return chefs.map((chef) => buildChefProfile({ verification: 'pending', ...chef }));
}

/** Writes the document of `kind` that each profile refers to. */
function saveSpecimenDocuments(
  { db }: ServerContext,
  chefs: ChefProfile[],
  kind: DocumentKind,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const jpegBytes = await readFile(SPECIMEN_PATHS[kind]);
    for (const chef of chefs) {
      const id = chef[DOCUMENT_ID_FIELDS[kind]];
      if (id === null) continue;
      addDocument(transaction, { db, now: chef.submittedAt }, { id, chefId: chef.id, kind, jpegBytes });
    }
  });
}

export async function seedChefs(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const profiles = getCollection(db, 'chefProfiles');
  await Promise.all([
    ...buildUnverifiedChefs(now).map((chef) => saveChef(context, chef)),
    profiles.doc('callum').update({ submittedAt: now - 2 * HOUR_MS }),
    profiles.doc('tomasz').update({ foodHygieneDocumentId: 'food-hygiene-tomasz' }),
    saveDocuments(context, 'ratings', buildEarlierRatings(now)),
  ]);
  const chefs = listData(await profiles.get());
  await Promise.all(DOCUMENT_KINDS.map((kind) => saveSpecimenDocuments(context, chefs, kind)));
  await Promise.all(chefs.map(({ id }) => refreshPublicChefProfile(context, id)));
}
