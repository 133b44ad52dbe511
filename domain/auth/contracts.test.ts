import { readCodeInput } from './contracts';

test.each([
  ['appends a typed digit', '12', '123', '123'],
  ['removes a deleted digit', '123456', '12345', '12345'],
  ['ignores the space in a pasted code', '', '123 456', '123456'],
  ['takes the code from a pasted subject', '', '123456 is your Hotpass code, 09:41', '123456'],
  ['replaces a partial code with a pasted one', '12', '12654321', '654321'],
  ['replaces a complete code with a pasted one', '123456', '123456654321', '654321'],
  ['starts a new code when a digit follows a complete one', '123456', '1234567', '7'],
])('%s', (_description, previousCode, inputText, expectedCode) => {
  expect(readCodeInput(inputText, previousCode)).toBe(expectedCode);
});
