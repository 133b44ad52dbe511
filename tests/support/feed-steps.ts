import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor, within } from '@testing-library/react-native';

import { createChef } from '../factories/accounts';
import { buildJob } from '../factories/matching';

/** The list renders only the rows in view, so whole-list checks read its data. */
const getList = () => screen.UNSAFE_getByType(FlashList);

export function waitForJobs(expectedIds) {
  return waitFor(() => expect(getList().props.data.map(({ id }) => id)).toEqual(expectedIds));
}

export function scrollToEnd() {
  return act(async () => getList().props.onEndReached());
}

/** Returns the queries within the card whose venue is `venueName`. */
export async function findCard(venueName) {
  return within(await screen.findByRole('button', { name: new RegExp(venueName) }));
}

export function createFeedSteps({ server, renderApp }) {
  return {
    /** The venue's name is the job's `id`. */
    createJob: (id, overrides = {}) => server.saveDocument('bookings', buildJob(id, overrides)),
    fillJob: (job) =>
      server.saveDocument('bookings', {
        ...job,
        status: 'filled',
        hiredCount: 1,
        acceptsApplications: false,
      }),
    async renderJobs(chefOverrides = {}, path = '/chef/jobs') {
      return renderApp({ user: await createChef(server, chefOverrides), path });
    },
  };
}
