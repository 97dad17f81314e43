const unstored = new Map<string, string>();

/** Small texts in `localStorage`. Where that is full or blocked, they last until the page is closed. */
export const browserNotes = {
  read(key: string): string | null {
    try {
      return unstored.get(key) ?? localStorage.getItem(key);
    } catch {
      return null;
    }
  },

  write(key: string, text: string): void {
    try {
      localStorage.setItem(key, text);
      unstored.delete(key);
    } catch {
      unstored.set(key, text);
    }
  },
};
