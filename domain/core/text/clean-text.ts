/** A subdivision flag such as Scotland's, whose tag characters are format characters. */
const TAGGED_FLAG = /\u{1F3F4}[\u{E0020}-\u{E007F}]+/u;
/** ZWJ or ZWNJ after an emoji or a non-Latin letter, where it changes the rendering. */
const MEANINGFUL_JOINER = /[^\p{ASCII}\p{Script=Latin}\p{C}\p{Z}][\u200c\u200d]/u;
/** Control and format characters, lone surrogates, and the fillers that render as blank. */
const INVISIBLE_CHARACTER = /[\p{Cc}\p{Cf}\p{Cs}\u115f\u1160\u2800\u3164\uffa0]/u;

/** Group 1 captures the sequences to keep. */
const CLEANING_PATTERN = new RegExp(
  `([\\n\\t]|${TAGGED_FLAG.source}|${MEANINGFUL_JOINER.source})|${INVISIBLE_CHARACTER.source}`,
  'gu',
);

function hasVisibleCharacter(text: string): boolean {
  return /[\p{L}\p{N}\p{P}\p{S}]/u.test(text);
}

/** Returns `text` as it is stored: NFC, trimmed, with `\n` line ends and no invisible character. */
export function cleanText(text: string): string {
  const cleanedText = text
    .replace(/\r\n?|[\v\u2028\u2029]/g, '\n')
    .replace(CLEANING_PATTERN, '$1')
    .replace(/[\u2010\u2011]/g, '-')
    .normalize('NFC')
    .trim();
  return hasVisibleCharacter(cleanedText) ? cleanedText : '';
}

/** `cleanText` for an address, number or code: typographic and full-width forms also become ASCII. */
export function cleanCode(text: string): string {
  return cleanText(text)
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/[‘’ʼ´]/g, "'")
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC');
}
