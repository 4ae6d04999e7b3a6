import deburr from 'lodash/deburr';

const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Replaces NUL and unpaired surrogates, which SQLite on iOS and PostgreSQL cannot store. */
export function replaceUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '\uFFFD');
}

/** Keeps the first `maxLength` code points, which is how the server measures length. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point has at most two UTF-16 units, so the rest of a long text is never expanded.
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}

/**
 * Removes the differences that a search ignores: case, accents and the style of an apostrophe.
 * Tickets store this form, so a change here needs a migration that downloads them again.
 */
export function foldSearchText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase()).replace(/ς/g, 'σ').replace(/[‘’ʼ]/g, "'");
}

export function splitSearchTerms(query: string): string[] {
  return foldSearchText(replaceUnstorableCharacters(query))
    .split(/[\s,]+/)
    .filter((term) => term !== '');
}
