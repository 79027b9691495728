import {WEBSITE_PAGES, type WebsitePage} from './websitePages';

const STYLESHEET = `
  body { margin: 0 auto; max-width: 720px; font: 16px/1.5 Inter, system-ui, sans-serif; color: #1f2a26; background: #f7f5ef; }
  header { padding: 16px 16px 0; background: #1f4d3f; color: #fff; }
  header strong, h1 { font-family: Georgia, serif; font-size: 22px; }
  nav { display: flex; flex-wrap: wrap; gap: 0 20px; }
  nav a { padding: 12px 0; color: #fff; text-decoration: none; }
  nav a[aria-current] { box-shadow: inset 0 -3px #f2c14e; }
  img { display: block; width: 100%; aspect-ratio: 2; object-fit: cover; }
  main, footer { padding: 0 16px 16px; }
  h1 { margin: 20px 0 0; font-size: 26px; line-height: 1.2; }
  section { margin-top: 12px; padding: 14px 16px; border-left: 4px solid #1f4d3f; background: #fff; }
  h2 { margin: 0 0 4px; font-size: 17px; }
  a { color: #17624b; }
  footer { font-size: 14px; color: #55605b; }`;

export function renderWebsitePage(page: WebsitePage): string {
  const menu = Object.entries(WEBSITE_PAGES).map(
    ([path, item]) =>
      `<a href="${path}"${item === page ? ' aria-current="page"' : ''}>${item.menuLabel}</a>`,
  );
  const sections = page.sections.map(
    ([heading, content]) => `<section><h2>${heading}</h2>${content}</section>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${page.title}</title>
<style>${STYLESHEET}</style>
<header><strong>Town of Lindenbrück</strong><nav>${menu.join('')}</nav></header>
<img src="/images/${page.illustration}.jpg" alt="">
<main><h1>${page.title}</h1><p>${page.introduction}</p>${sections.join('')}</main>
<footer>Town of Lindenbrück · Marktplatz 1 · 01234 555 000</footer>
</html>`;
}
