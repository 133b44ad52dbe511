/** Firestore has no text search, so a person stores a key for every search that should find them. */
import { cleanCode } from '../core/text/clean-text';

/** Longer words and addresses are compared by their start. */
const MAX_WORD_LENGTH = 12;
const MAX_EMAIL_LENGTH = 64;
/** The number of two-word keys is quadratic, so only this many words of a name are paired. */
const MAX_PAIRED_WORD_COUNT = 5;

/** Letters that Unicode normalisation does not decompose. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

function normalizeText(text: string): string {
  return cleanCode(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[łøđıßæœ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

function splitWords(text: string): string[] {
  const words = text.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => [...word].slice(0, MAX_WORD_LENGTH).join(''));
}

const removeApostrophes = (text: string) => text.replace(/'/g, '');
const buildPairKey = (first: string, second: string) => [first, second].sort().join(' ');
const toNationalDigits = (phone: string) => phone.replace(/\D/g, '').replace(/^(00)?440?/, '0');

function listPrefixes(text: string): string[] {
  return [...text].map((_character, index, characters) => characters.slice(0, index + 1).join(''));
}

/** `O'Neill` is indexed as `oneill`, `o` and `neill`. */
function buildNameKeys(name: string): string[] {
  const text = normalizeText(name);
  const words = [...splitWords(removeApostrophes(text)), ...(text.includes("'") ? splitWords(text) : [])];
  const prefixLists = words.map(listPrefixes);
  const pairKeys = prefixLists.slice(0, MAX_PAIRED_WORD_COUNT).flatMap((prefixes, index, pairedLists) => {
    const laterPrefixes = pairedLists.slice(index + 1).flat();
    return prefixes.flatMap((prefix) => laterPrefixes.map((later) => buildPairKey(prefix, later)));
  });
  return [...prefixLists.flat(), ...pairKeys];
}

export function buildSearchKeys(person: { names: string[]; email: string; phone: string | null }): string[] {
  const [localPart = ''] = person.email.split('@');
  const keys = [
    ...[...person.names, localPart].flatMap(buildNameKeys),
    ...listPrefixes(person.email.slice(0, MAX_EMAIL_LENGTH)),
    ...listPrefixes(toNationalDigits(person.phone ?? '')),
  ];
  return [...new Set(keys)];
}

/** Returns the one key to query for, or null for a blank search. Words after the second are ignored. */
export function getSearchKey(searchText: string): string | null {
  const text = normalizeText(searchText);
  if (text.includes('@')) return text.slice(0, MAX_EMAIL_LENGTH);
  if (/^\(?(0|\+44|447)[\d\s().-]*$/.test(text)) return toNationalDigits(text);
  const [firstWord, secondWord] = splitWords(removeApostrophes(text));
  if (firstWord === undefined) return null;
  return secondWord === undefined ? firstWord : buildPairKey(firstWord, secondWord);
}
