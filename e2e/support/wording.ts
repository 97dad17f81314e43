import type { Page } from '@playwright/test';
import { givenText } from './givenText.ts';

/** Latin letters that a Japanese screen has too: units, names, and the examples of an address and a ticket's code. */
const ALSO_IN_JAPANESE =
  /(?<![a-z])(cm|mm|km)(?![a-z])|English|OpenStreetMap|Leaflet|Google|Apple|QR|No\.|\S+@\S+|\w+-\d{8}-\d+/g;

const ENGLISH = /[a-z]{2}|\{\{/i;

interface Wording {
  /** All that can be seen, or that a screen reader would say. */
  texts: string[];
  clipped: string[];
}

/** Runs in the page. */
function readWording(): Wording {
  const isOnScreen = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]');

  function isClipped(node: Node, holder: Element): boolean {
    // A map's labels run off its edge by nature, and a label for screen readers has no size.
    if (holder.closest('.leaflet-pane, .visuallyHidden')) return false;
    const range = document.createRange();
    range.selectNodeContents(node);
    range.setEnd(node, node.textContent!.trimEnd().length);
    const text = range.getBoundingClientRect();
    // A font's own box is taller than its letters.
    const slack = parseFloat(getComputedStyle(holder).fontSize) / 4;
    let [scrollsX, scrollsY] = [false, false];
    for (let box: Element | null = holder; box && box !== document.body; box = box.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      if (display === 'contents' || display === 'inline') continue;
      scrollsX ||= /auto|scroll/.test(overflowX);
      scrollsY ||= /auto|scroll/.test(overflowY);
      const isControl = box.matches('button, [role=button], [role=tab], [role=radio]');
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (!scrollsX && (isControl || overflowX !== 'visible') && (text.left < left - 1 || text.right > right + 1))
        return true;
      if (!scrollsY && overflowY !== 'visible' && (text.top < top - slack || text.bottom > bottom + slack)) return true;
    }
    return !scrollsX && (text.left < -1 || text.right > innerWidth + 1);
  }

  const wording: Wording = { texts: [document.title], clipped: [] };
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const [holder, text] = [node.parentElement!, node.textContent!.trim()];
    if (!text || !isOnScreen(holder)) continue;
    wording.texts.push(text);
    if (isClipped(node, holder)) wording.clipped.push(text);
  }
  for (const name of ['aria-label', 'aria-valuetext', 'placeholder', 'title', 'alt']) {
    for (const element of document.querySelectorAll(`body [${name}]`)) {
      if (isOnScreen(element)) wording.texts.push(element.getAttribute(name)!);
    }
  }
  return wording;
}

/** What is wrong with the words of a page that should be wholly in Japanese. A raw key counts as English. */
export async function wordingFaults(page: Page, alsoAllowed = /(?!)/g): Promise<string[]> {
  const { texts, clipped } = await page.evaluate(readWording);
  // A screen may show one line of a text, or the first part of an address.
  const given = (await givenText(page))
    .flatMap((text) => [text, ...text.split(/\n|, /)])
    .map((text) => text.trim())
    .filter((text) => text.length > 1)
    .sort((a, b) => b.length - a.length);
  const ownPart = (text: string) => given.reduce((rest, part) => rest.replaceAll(part, ''), text);
  const isEnglish = (text: string) =>
    ENGLISH.test(text) && ENGLISH.test(ownPart(text).replace(alsoAllowed, '').replace(ALSO_IN_JAPANESE, ''));
  return [
    ...new Set([
      ...texts.filter(isEnglish).map((text) => `English: ${text}`),
      // A long name may end in an ellipsis in a list.
      ...clipped
        .filter((text) => !given.some((part) => part.length > 3 && text.includes(part)))
        .map((text) => `Clipped: ${text}`),
    ]),
  ];
}

/** As a change in the browser's settings does. The page follows, unless a language has been chosen in it. */
export async function setDeviceLanguage(page: Page, tag: string) {
  await page.evaluate((language) => {
    Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, tag);
}
