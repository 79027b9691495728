type LinkPolicy = 'internal' | 'external' | 'blocked';

const WEB_PROTOCOLS = ['https:', 'http:'];
const CONTACT_PROTOCOLS = ['tel:', 'mailto:'];

/** Accepts the two usual redirects of a website: to or from `www.`, and from HTTP to HTTPS. */
function isSameSite(url: URL, website: URL): boolean {
  const getBareHost = ({host}: URL) => host.replace(/^www\./, '');
  return (
    getBareHost(url) === getBareHost(website) &&
    [website.protocol, 'https:'].includes(url.protocol)
  );
}

/** Only the site of `websiteUrl` loads in the app. Other web pages and contact links go to the system. */
export function getLinkPolicy(url: string, websiteUrl: string): LinkPolicy {
  if (!URL.canParse(url)) return 'blocked';
  const {protocol} = new URL(url);
  if (CONTACT_PROTOCOLS.includes(protocol)) return 'external';

  if (!WEB_PROTOCOLS.includes(protocol)) return 'blocked';
  return isSameSite(new URL(url), new URL(websiteUrl))
    ? 'internal'
    : 'external';
}
