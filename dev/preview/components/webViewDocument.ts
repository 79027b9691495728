import type {WebViewProps} from '../../../app/platform/components';

export type WebViewSource = WebViewProps['source'];

/** What a page in the frame posts to the phone page. */
export type BridgeEvent =
  {kind: 'message'; message: string} | {kind: 'link'; url: string};

const BRIDGE_SCRIPT = `
window.ReactNativeWebView = {
  postMessage: message => parent.postMessage({kind: 'message', message}, '*'),
};
addEventListener('click', event => {
  const link = event.target.closest('a[href]');
  if (!link || event.defaultPrevented) return;
  event.preventDefault();
  const reference = link.getAttribute('href');
  if (reference.startsWith('#')) document.getElementById(reference.slice(1))?.scrollIntoView();
  else parent.postMessage({kind: 'link', url: link.href}, '*');
});`;

function addBridge(html: string, baseUrl: string): string {
  const page = new DOMParser().parseFromString(html, 'text/html');
  const base = Object.assign(page.createElement('base'), {href: baseUrl});
  const script = Object.assign(page.createElement('script'), {
    text: BRIDGE_SCRIPT,
  });
  page.head.prepend(base, script);
  return `<!doctype html>${page.documentElement.outerHTML}`;
}

/** Returns the attributes of a frame that shows `source`. Rejects when the page is unreachable. */
export async function loadFrameAttributes(
  source: WebViewSource,
): Promise<{srcDoc: string} | {src: string}> {
  if ('html' in source) return {srcDoc: addBridge(source.html, source.baseUrl)};
  const response = await fetch(source.url).catch(() =>
    fetch(source.url, {mode: 'no-cors'}),
  );
  // A site without CORS headers can be shown, but its links cannot be observed.
  if (response.type === 'opaque') return {src: source.url};
  return {srcDoc: addBridge(await response.text(), response.url)};
}
