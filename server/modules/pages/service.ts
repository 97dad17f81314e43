import type { Translation } from '#domain/catalogue';
import { deletionAddress } from '#domain/deletionAddress';
import type { Language } from '#domain/languages';
import { SATISFACTION_WINDOW_MS } from '#domain/satisfaction';
import { contactLink } from '#domain/supportContact';
import { TICKETS_PER_DAY } from '#domain/ticketState';
import { DAY_MS } from '#domain/time';
import type { Context } from '../../context.ts';
import { ChainService } from '../chain/service.ts';
import { KEEP_FOUND_MS } from '../stations/service.ts';
import { renderPage } from './html.ts';
import { en } from './texts/en.ts';
import { ja } from './texts/ja.ts';

const TEXTS: Record<Language, Translation<typeof en>> = { en, ja };

export type PageName = keyof typeof en.titles;
export const PAGE_NAMES = Object.keys(en.titles) as PageName[];

/** The pages that anyone can read without the app, an account or JavaScript. */
export class PageService {
  private readonly chain: ChainService;

  constructor(context: Context) {
    this.chain = context.use(ChainService);
  }

  async render(page: PageName, language: Language): Promise<string> {
    const { name, supportContact, policies } = await this.chain.settings();
    const texts = TEXTS[language];
    const chain = name || texts.unnamed;
    const values: Record<string, string | number> = {
      chain,
      dailyLimit: TICKETS_PER_DAY,
      hashDays: SATISFACTION_WINDOW_MS / DAY_MS,
      stationDays: KEEP_FOUND_MS / DAY_MS,
    };
    // A chain's own text in another language says more of its terms than the built-in one does.
    const own = page === 'privacy' || page === 'terms' ? policies[page] : {};
    const builtIn = texts[page].replace(/{{(\w+)}}/g, (_, key: string) => String(values[key]));

    return renderPage({
      language,
      chain,
      title: texts.titles[page],
      text: own[language] || Object.values(own).find(Boolean) || builtIn,
      action: page === 'delete-account' ? { label: texts.openInBrowser, href: deletionAddress(language) } : undefined,
      contact: { heading: texts.contact, label: supportContact || texts.noContact, href: contactLink(supportContact) },
      others: PAGE_NAMES.filter((other) => other !== page && other !== 'sign-in-help').map((other) => ({
        label: texts.titles[other],
        href: `/${other}?lang=${language}`,
      })),
    });
  }
}
