import {compile} from 'html-to-text';

import {cleanMultilineText} from './importText';

/** Known tags only, so that plain text such as "Anna <anna@example.org>" keeps its brackets. */
const HTML_TAG =
  /<\/?(a|b|body|br|div|em|font|h[1-6]|html|html-blob|i|img|li|ol|p|script|span|strong|style|table|u|ul)(\s[^<>]*|\/)?>/i;
const HTML_ENTITY = /&([a-z]{2,8}|#\d{2,6}|#x[\da-f]{2,5});/gi;

/** Google Calendar routes links through a redirect of its own. */
function unwrapRedirect(href: string): string {
  if (!href.startsWith('https://www.google.com/url?')) return href;
  return new URL(href).searchParams.get('q') ?? href;
}

const convertHtml = compile({
  wordwrap: false,
  // Calendars mix tags with plain line breaks.
  preserveNewlines: true,
  limits: {maxDepth: 100},
  selectors: [
    {
      selector: 'a',
      options: {
        linkBrackets: ['(', ')'],
        hideLinkHrefIfSameAsText: true,
        pathRewrite: unwrapRedirect,
      },
    },
    {selector: 'img', format: 'skip'},
    {selector: 'tr', format: 'block'},
    {selector: 'td', format: 'inlineSurround', options: {suffix: ' '}},
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(selector => ({
      selector,
      options: {uppercase: false},
    })),
  ],
});

/** Decodes the HTML entities that web calendars leave in plain text. */
export function decodeEntities(text: string): string {
  return text.replace(HTML_ENTITY, entity => convertHtml(entity));
}

/** Returns a description, which may be HTML or plain text, as plain text. */
export function readDescription(text: string): string {
  return cleanMultilineText(
    HTML_TAG.test(text) ? convertHtml(text) : decodeEntities(text),
  );
}
