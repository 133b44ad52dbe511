import { submitReportContract } from '../../domain/moderation/contracts';
import { rateShiftContract } from '../../domain/shifts/contracts';
import { createTimesheet } from './shifts';

/** Submits a report through the callable, and returns the reporter's first open report. */
export async function submitReport(server, reporter, target, overrides = {}) {
  await server.invokeCallable(submitReportContract, reporter, {
    target,
    reason: 'abuse',
    details: '',
    ...overrides,
  });
  const [report] = await server.listDocuments('reports', { reporterId: reporter.id, status: 'open' });
  return report;
}

/** Returns an approved shift that its client has given one star and the comment "Useless". */
export async function createRatedShift(server) {
  const fixture = await createTimesheet(server, { status: 'approved' });
  const rating = { shiftId: fixture.shift.id, performance: 1, punctuality: 1, comment: 'Useless' };
  await server.invokeCallable(rateShiftContract, fixture.client, rating);
  return fixture;
}
