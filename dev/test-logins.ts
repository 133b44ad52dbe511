/** Fictional seeded accounts. Each signs in as `<id>@example.com`, or with one tap in the dev panel. */
export const TEST_LOGINS = [
  { id: 'amara', description: 'Verified sous chef in Hackney' },
  { id: 'callum', description: 'Chef waiting for verification' },
  { id: 'hannah', description: 'Verified chef in Ripon, with no matches or history' },
  { id: 'priya', description: 'Client with three London venues' },
  { id: 'owen', description: 'Client with no bookings' },
  { id: 'grace', description: 'Recruiter' },
];
