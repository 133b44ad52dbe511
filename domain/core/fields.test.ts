import {
  createNameField,
  emailField,
  idField,
  phoneField,
  postcodeField,
  rateField,
  uuidField,
} from './fields';
import { parsePoundsToPence } from './money';
import { parsePostcode } from './postcode';

test.each([
  ['w1a0ax', 'W1A 0AX'],
  [' sw1a  1aa ', 'SW1A 1AA'],
  ['E8\u00a03PH', 'E8 3PH'],
  ['N16 OAS', 'N16 0AS'],
  ['0X1 IAA', 'OX1 1AA'],
  ['EH1JS', null],
  ['E8', null],
  ['', null],
])('parses the postcode %j as %j', (text, expectedPostcode) => {
  expect(parsePostcode(text)).toBe(expectedPostcode);
});

test.each([
  ['£16', 1600],
  ['16.5', 1650],
  ['16,50', 1650],
  [' £ 16.15 ', 1615],
  ['1,650', null],
  ['-16', null],
  ['1e2', null],
  ['', null],
])('parses the amount %j as %j pence', (text, expectedPence) => {
  expect(parsePoundsToPence(text)).toBe(expectedPence);
});

test.each([
  ['9.99', 'The rate must be at least £10.00 an hour'],
  ['200.01', 'The rate can be at most £200.00 an hour'],
  ['sixteen', 'Enter an hourly rate like £16.50'],
])('explains why the rate %j is refused', (text, expectedMessage) => {
  expect(rateField.safeParse(text).error.issues).toMatchObject([{ message: expectedMessage }]);
});

test.each(['07700 900123', '+44 (0)7700 900123', '+447700900123', '0044 7700-900-123'])(
  'normalises the phone number %j',
  (text) => {
    expect(phoneField.parse(text)).toBe('+447700900123');
  },
);

test('accepts a ten-digit landline number', () => {
  expect(phoneField.parse('016977 3456')).toBe('+44169773456');
});

test.each(['0770090', '07700 90012', '020 7946 012', '+33 6 12 34 56 78', '07700 9001ab'])(
  'refuses the phone number %j',
  (text) => {
    expect(phoneField.safeParse(text).success).toBe(false);
  },
);

test('lower-cases and trims an email address', () => {
  expect(emailField.parse('  Sam.O@Example.COM ')).toBe('sam.o@example.com');
});

test('keeps accents and apostrophes in a name, and collapses its spaces', () => {
  expect(createNameField('your name').parse('  Siobhán   O’Neill ')).toBe('Siobhán O’Neill');
});

test.each(['users/other', '..', '__name__', ''])('refuses %j as a document id', (text) => {
  expect(idField.safeParse(text).success).toBe(false);
});

test.each(['support', 'a'.repeat(165)])('refuses %j as a generated id', (text) => {
  expect(uuidField.safeParse(text).success).toBe(false);
});

test.each([
  ['b&b@example.com', 'b&b@example.com'],
  ['o’neill@example.com', "o'neill@example.com"],
  ['\u200bsam@copper–larder.example\u202c', 'sam@copper-larder.example'],
])('accepts the email address %j as %j', (text, expectedEmail) => {
  expect(emailField.parse(text)).toBe(expectedEmail);
});

test.each(['sam@example', 'sam..o@example.com', 'a@example.com,b@example.com', 'sam o@example.com'])(
  'refuses the email address %j',
  (text) => {
    expect(emailField.safeParse(text).success).toBe(false);
  },
);

test('accepts a postcode that was pasted with format characters', () => {
  expect(postcodeField.parse('\u202aE8\u200b 3PH\u202c')).toBe('E8 3PH');
});

test('refuses a name with no visible character', () => {
  const { error } = createNameField('your name').safeParse('\u200b\u3164');

  expect(error.issues).toMatchObject([{ message: 'Enter your name' }]);
});

test('checks the length of a name after normalising it', () => {
  // NFC expands U+0958 to two code points.
  expect(createNameField('your name').safeParse('\u0958'.repeat(51)).success).toBe(false);
});
