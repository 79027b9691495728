export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

// The last character excludes sentence punctuation. Parentheses belong to an address only as a pair.
const WEB_ADDRESS =
  /(\b(?:https?:\/\/|www\.)(?:[^\s<>"„“”«»()]|\([^\s()]*\))*(?:[^\s<>"„“”«»().,;:!?'’…\]]|\([^\s()]*\)))/i;

/** Splits `text` into plain segments and web addresses. An address without a scheme opens with HTTPS. */
export function splitWebAddresses(text: string): TextSegment[] {
  // With one capture group, `split` returns the matches at the odd indices.
  return text
    .split(WEB_ADDRESS)
    .map((part, index) => ({
      text: part,
      url: index % 2 === 1 ? getUrl(part) : null,
    }))
    .filter(segment => segment.text !== '');
}

function getUrl(address: string): string {
  if (/^www\./i.test(address)) return `https://${address}`;
  // Android matches schemes case-sensitively.
  return address.replace(/^https?/i, scheme => scheme.toLowerCase());
}
