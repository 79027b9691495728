import {stripVTControlCharacters} from 'node:util';

const UNPRINTABLE_CHARACTERS = /[^\P{Cc}\s]|\p{Cs}|[\u200b\ufeff]/gu;

/** Returns `text` as one line of printable, composed characters with single spaces. */
export function cleanText(text: string): string {
  return stripVTControlCharacters(text)
    .replace(UNPRINTABLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

/** Cleans each line of `text`, and keeps at most one empty line between paragraphs. */
export function cleanMultilineText(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(cleanText)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Limits `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/\p{Cs}$/u, '')}…`;
}
