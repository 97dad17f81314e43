import { deviceStorage } from '../../utils/device/deviceStorage';
import { decode, encode, type StorageFormat, type StoredData } from './storedSlice';

/**
 * One slice's row in device storage, under the key `name.generation`. Unreadable data is set aside by moving on to
 * the next generation, so it is never copied or overwritten, and that works even for a row that cannot be read.
 */
export class StorageSlot {
  private generation = 1;
  private attempts = 0;
  private stored: string | null = null;
  private wanted: string | null = null;
  private writing: Promise<void> = Promise.resolve();

  constructor(
    readonly name: string,
    readonly format: StorageFormat,
  ) {}

  get hasSetAsideData(): boolean {
    return this.generation > 1;
  }

  owns(key: string): boolean {
    return key.startsWith(`${this.name}.`);
  }

  async read(): Promise<StoredData | undefined> {
    const attempt = ++this.attempts;
    const generation = await this.newestGeneration();
    const text = await deviceStorage.read(`${this.name}.${generation}`);
    const data = text === null ? undefined : decode(this.format, text);
    // A slow read that was given up on must not point later writes back at the row that was set aside.
    if (attempt === this.attempts) {
      this.generation = generation;
      this.stored = text;
    }
    return data;
  }

  async setAside(): Promise<void> {
    this.attempts++;
    this.generation = (await this.newestGeneration()) + 1;
    this.stored = null;
  }

  write(state: StoredData): Promise<void> {
    this.wanted = encode(this.format, state);
    return this.settle();
  }

  /** Resolves once the latest state is stored, trying again if an earlier write failed. Writes never overlap. */
  settle(): Promise<void> {
    const store = async (): Promise<void> => {
      const text = this.wanted;
      if (text === null) return;
      if (text !== this.stored) await deviceStorage.write(`${this.name}.${this.generation}`, text);
      this.stored = text;
      if (this.wanted === text) this.wanted = null;
    };
    this.writing = this.writing.then(store, store);
    return this.writing;
  }

  private async newestGeneration(): Promise<number> {
    const keys = (await deviceStorage.keys()).filter((key) => this.owns(key));
    return Math.max(1, ...keys.map((key) => Number(key.slice(this.name.length + 1))));
  }
}
