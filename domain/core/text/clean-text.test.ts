import { cleanCode, cleanText } from './clean-text';

test.each([
  ['a NUL', 'Ana\u0000 Silva', 'Ana Silva'],
  ['a direction override', '\u202eAna Silva\u202c', 'Ana Silva'],
  ['a direction isolate', '\u2066Ana\u2069 Silva', 'Ana Silva'],
  ['a lone surrogate', 'Ana\ud83d Silva', 'Ana Silva'],
  ['a zero-width space and a byte order mark', '\ufeffAna\u200b Silva', 'Ana Silva'],
  ['a joiner between Latin letters', 'Zoë\u200dy', 'Zoëy'],
  ['a soft hyphen', 'Sil\u00adva', 'Silva'],
])('removes %s', (_description, text, expectedText) => {
  expect(cleanText(text)).toBe(expectedText);
});

test.each([
  ['an emoji sequence', '👩🏽\u200d🍳'],
  ['an emoji sequence with a variation selector', '❤\ufe0f\u200d🔥'],
  ['the flag of Scotland', '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}'],
  ['a Persian non-joiner', 'علی\u200cرضا'],
  ['a Sinhala joiner', 'ශ්\u200dරී'],
  ['an en dash and line breaks', '17:00–23:00\n\nBring knives'],
])('keeps %s', (_description, text) => {
  expect(cleanText(text)).toBe(text);
});

test('converts Windows line ends', () => {
  expect(cleanText('Prep\r\nService')).toBe('Prep\nService');
});

test('composes accents', () => {
  expect(cleanText('Zoe\u0308')).toBe('Zo\u00eb');
});

test.each(['\u200b\u200b', '\u3164', '\u2800 \ufe0f', '\u0301'])('returns empty text for %j', (text) => {
  expect(cleanText(text)).toBe('');
});

test.each([
  ['20–00—00', '20-00-00'],
  ['\u202a０７７００\u00a0900123\u202c', '07700 900123'],
  ['o’neill', "o'neill"],
])('converts the code %j to %j', (text, expectedCode) => {
  expect(cleanCode(text)).toBe(expectedCode);
});
