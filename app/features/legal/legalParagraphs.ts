export interface LegalParagraph {
  heading: string | null;
  body: string;
}

const MAX_HEADING_LENGTH = 70;

function parseParagraph(paragraph: string): LegalParagraph {
  const [firstLine = '', ...otherLines] = paragraph.split('\n');
  const body = otherLines.join('\n');
  const isHeading =
    firstLine.length <= MAX_HEADING_LENGTH &&
    !/[.,;]\s*$/.test(firstLine) &&
    body.endsWith('.');
  return isHeading
    ? {heading: firstLine, body}
    : {heading: null, body: paragraph};
}

/** Splits plain `text` at blank lines. A short first line above full sentences is a heading; an address has none. */
export function parseLegalParagraphs(text: string): LegalParagraph[] {
  return text
    .replaceAll('\r\n', '\n')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim())
    .filter(Boolean)
    .map(parseParagraph);
}
