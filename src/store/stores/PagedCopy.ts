import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { asyncStorage } from '../../utils/device/asyncStorage';
import type { Copy } from './slice';

const VERSION = 1;

interface Contents {
  version: number;
  pages: number;
  loadedAt: number;
}

/**
 * A long list in device storage. Android cannot read back a row of over 2 MB, which 6,000 stores would pass, so the
 * list is cut into pages that are written in one transaction with their table of contents.
 */
export class PagedCopy<Item> {
  private stored: readonly Item[] | undefined;
  private writing: Promise<void> = Promise.resolve();

  constructor(
    private readonly name: string,
    private readonly pageSize: number,
    private readonly isItem: (item: Partial<Item>) => boolean,
  ) {}

  /** Null when there is no whole copy in this release's format. The server has the original. */
  async read(): Promise<Copy<Item> | null> {
    try {
      const contents = JSON.parse((await asyncStorage.getItem(this.contentsKey)) ?? 'null') as Contents | null;
      if (contents?.version !== VERSION) return null;
      const keys = range(contents.pages).map((page) => this.pageKey(page));
      const pages = await asyncStorage.getMany(keys);
      const data = keys.flatMap((key) => JSON.parse(pages[key] ?? '') as Item[]);
      if (!data.every(this.isItem)) return null;
      this.stored ??= data;
      return { data: Object.freeze(data), loadedAt: contents.loadedAt };
    } catch {
      return null;
    }
  }

  /** Only the time is written when the list is the one already stored. Writes never overlap. */
  write({ data, loadedAt }: Copy<Item>): Promise<void> {
    const store = async (): Promise<void> => {
      const pages = chunk(data, this.pageSize);
      const contents: Contents = { version: VERSION, pages: pages.length, loadedAt };
      const changed = data === this.stored ? [] : pages.map((page, at) => [this.pageKey(at), JSON.stringify(page)]);
      await asyncStorage.setMany({ ...Object.fromEntries(changed), [this.contentsKey]: JSON.stringify(contents) });
      this.stored = data;
    };
    this.writing = this.writing.then(store, store);
    return this.writing;
  }

  private get contentsKey(): string {
    return `copy/${this.name}`;
  }

  private pageKey(page: number): string {
    return `${this.contentsKey}/${page}`;
  }
}
