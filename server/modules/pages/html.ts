import escape from 'lodash/escape.js';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '#domain/languages';
import { PALETTES } from '#domain/palette';

export interface Link {
  label: string;
  href: string | null;
}

export interface PageContent {
  language: Language;
  chain: string;
  title: string;
  text: string;
  action?: Link;
  contact: Link & { heading: string };
  others: Link[];
}

const colours = (['paper', 'card', 'ink', 'inkSoft', 'line', 'accent', 'onAccent', 'pole'] as const)
  .map((name) => `--${name}: light-dark(${PALETTES.light[name]}, ${PALETTES.dark[name]});`)
  .join(' ');

export const STYLE = `:root { color-scheme: light dark; ${colours} }
body { max-width: 42rem; margin: 0 auto; padding: 0 16px 32px; background: var(--paper); color: var(--ink);
  font: 1rem/1.65 system-ui, sans-serif; overflow-wrap: anywhere; }
header, footer { display: flex; flex-wrap: wrap; align-items: center; gap: 0 20px; padding: 8px 0; }
header { justify-content: space-between; border-bottom: 3px solid var(--accent); }
footer { margin-top: 32px; border-top: 1px solid var(--line); }
header a, footer a, section a { display: inline-block; padding: 10px 0; }
h1 { margin: 24px 0 12px; font-size: 1.75rem; line-height: 1.3; }
h2 { margin: 28px 0 4px; font-size: 1.15rem; }
p, ul { margin: 8px 0; } ul { padding-left: 1.25rem; } li + li { margin-top: 6px; }
a { color: var(--pole); }
section { margin-top: 28px; padding: 16px; border: 1px solid var(--line); border-radius: 10px; background: var(--card); }
section h2, section p { margin: 0; }
.action { display: inline-block; margin-top: 16px; padding: 12px 20px; border-radius: 6px; background: var(--accent);
  color: var(--onAccent); font-weight: 600; text-decoration: none; }`;

/** A line that starts with # is a heading, one with "- " an item of a list, and any other a paragraph. */
function renderText(text: string): string {
  const lines = text.split('\n').map((line) => {
    const [, mark, words = ''] = /^(#+|- )?\s*(.*)$/s.exec(escape(line.trim())) ?? [];
    if (!words) return '';
    return mark === '- ' ? `<ul><li>${words}</li></ul>` : mark ? `<h2>${words}</h2>` : `<p>${words}</p>`;
  });
  return lines.join('').replaceAll('</ul><ul>', '');
}

const anchor = ({ label, href }: Link, attributes = ''): string =>
  href ? `<a href="${escape(href)}"${attributes}>${escape(label)}</a>` : escape(label);

export function renderPage({ language, chain, title, text, action, contact, others }: PageContent): string {
  const otherLanguages = LANGUAGES.filter((other) => other !== language).map((other) =>
    anchor({ label: LANGUAGE_NAMES[other], href: `?lang=${other}` }, ` lang="${other}"`),
  );
  return `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(`${title} · ${chain}`)}</title><style>${STYLE}</style></head>
<body><header><strong>${escape(chain)}</strong>${otherLanguages.join('')}</header>
<main><h1>${escape(title)}</h1>${renderText(text)}${action ? anchor(action, ' class="action"') : ''}
<section><h2>${escape(contact.heading)}</h2><p>${anchor(contact)}</p></section></main>
<footer>${others.map((link) => anchor(link)).join('')}</footer></body></html>`;
}
