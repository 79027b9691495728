export type LinkPolicy = 'internal' | 'external' | 'blocked';

const WEB_PROTOCOLS = ['https:', 'http:'];
const CONTACT_PROTOCOLS = ['tel:', 'mailto:'];

/** Only the exact origin of `websiteUrl` loads in the app. Other web pages and contact links go to the system. */
export function getLinkPolicy(url: string, websiteUrl: string): LinkPolicy {
  if (!URL.canParse(url)) return 'blocked';
  const {protocol, origin} = new URL(url);
  if (CONTACT_PROTOCOLS.includes(protocol)) return 'external';
  // The protocol is checked first, because a `blob:` URL has the origin of the page that created it.
  if (!WEB_PROTOCOLS.includes(protocol)) return 'blocked';
  return origin === new URL(websiteUrl).origin ? 'internal' : 'external';
}
