export interface DeviceStorage {
  keys(): Promise<string[]>;
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  /** Reports a key that another copy of the app has written. Only a browser, with its tabs, has other copies. */
  onWrittenElsewhere(listener: (key: string) => void): () => void;
}
