import { canReopenVacancy } from './booking-changes';

test.each([
  ['an active client', {}, {}, true],
  ['a suspended client', {}, { suspension: { reason: 'Unpaid invoices' } }, false],
  ['a removed job', { isRemoved: true }, {}, false],
])('canReopenVacancy for %s', (_description, booking, clientUser, expected) => {
  expect(canReopenVacancy(booking, clientUser)).toBe(expected);
});
