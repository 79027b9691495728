const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027«»·]+/g;
const APOSTROPHES = /['’]/g;
const UMLAUTS = /([aou])\u0308/g;
/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const REPLACED_LETTERS = /[ßæœøłđı]/g;

function decomposeText(text: string): string {
  return text.toLowerCase().normalize('NFD');
}

function foldDecomposedText(text: string): string {
  return text
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Returns `text` in lower case, without accents, and with single spaces in place of punctuation. */
export function foldText(text: string): string {
  return foldDecomposedText(decomposeText(text));
}

/**
 * Returns the text that search terms are matched against. Text with umlauts appears in both of its unaccented
 * spellings, so that "bucherei" and "buecherei" match "Bücherei".
 */
export function createSearchKey(text: string): string {
  const decomposedText = decomposeText(text);
  const foldedText = foldDecomposedText(decomposedText);
  const transliteratedText = decomposedText.replace(UMLAUTS, '$1e');
  return transliteratedText === decomposedText
    ? foldedText
    : `${foldedText} ${foldDecomposedText(transliteratedText)}`;
}

/** Splits a query into folded terms. The terms contain no SQL LIKE wildcard. */
export function getSearchTerms(query: string): string[] {
  return foldText(query)
    .split(' ')
    .filter(term => term !== '');
}

export function matchesSearchTerms(
  searchKey: string,
  terms: readonly string[],
): boolean {
  return terms.every(term => searchKey.includes(term));
}
