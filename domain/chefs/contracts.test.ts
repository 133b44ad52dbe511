import { bankDetailsSchema, experienceSchema } from './contracts';

const BANK_DETAILS = { accountName: 'Amara Okafor', sortCode: '200000', accountNumber: '12345678' };
const EXPERIENCE = { level: 'sous', cuisines: ['French'], skills: ['Grill'] };

test.each(['200000', '20-00-00', '20 00 00', ' 20–00–00 ', '20.00.00', '\u202a20‑00—00\u202c'])(
  'accepts the sort code %j',
  (sortCode) => {
    expect(bankDetailsSchema.parse({ ...BANK_DETAILS, sortCode }).sortCode).toBe('200000');
  },
);

test.each(['', '20-00-0', '20-00-000', '2O-00-00'])('rejects the sort code %j', (sortCode) => {
  expect(bankDetailsSchema.safeParse({ ...BANK_DETAILS, sortCode }).error.issues).toMatchObject([
    { message: 'Enter a six-digit sort code like 20-00-00' },
  ]);
});

test('keeps the leading zeros of an account number', () => {
  expect(bankDetailsSchema.parse({ ...BANK_DETAILS, accountNumber: '0012 3456' }).accountNumber).toBe(
    '00123456',
  );
});

test('pads a seven-digit account number', () => {
  expect(bankDetailsSchema.parse({ ...BANK_DETAILS, accountNumber: '1234567' }).accountNumber).toBe(
    '01234567',
  );
});

test.each(['123456', '123456789'])('rejects the account number %j', (accountNumber) => {
  expect(bankDetailsSchema.safeParse({ ...BANK_DETAILS, accountNumber }).success).toBe(false);
});

test.each([
  ['sortCode', '00-00-00'],
  ['accountNumber', '00000000'],
])('rejects the %s %j', (fieldName, text) => {
  expect(bankDetailsSchema.safeParse({ ...BANK_DETAILS, [fieldName]: text }).error.issues).toMatchObject([
    { path: [fieldName], message: 'This can’t be all zeros. Check your bank card.' },
  ]);
});

test('merges skills that differ only in case and outer spaces', () => {
  expect(experienceSchema.parse({ ...EXPERIENCE, skills: ['Grill', ' grill ', 'Fish'] }).skills).toEqual([
    'Grill',
    'Fish',
  ]);
});

test.each([
  [0, false],
  [30, true],
  [31, false],
])('parses %i skills with success %s', (length, expectedSuccess) => {
  const skills = Array.from({ length }, (_, index) => `Skill ${index}`);

  expect(experienceSchema.safeParse({ ...EXPERIENCE, skills }).success).toBe(expectedSuccess);
});
