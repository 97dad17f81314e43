const PREFIX = 'console.draft.';
const OWNER_KEY = 'console.draftOwner';
const onScreen = new Set<string>();

/** Unsaved edits, kept for the life of the tab so that a crash, a reload or an ended sign-in loses none. */
export const drafts = {
  read<Draft>(key: string): Draft | null {
    return JSON.parse(sessionStorage.getItem(PREFIX + key) ?? 'null') as Draft | null;
  },
  write(key: string, json: string): void {
    sessionStorage.setItem(PREFIX + key, json);
    onScreen.add(key);
  },
  /** The form has left the screen, and its draft waits for its return. */
  setAside(key: string): void {
    onScreen.delete(key);
  },
  remove(key: string): void {
    sessionStorage.removeItem(PREFIX + key);
    onScreen.delete(key);
  },
  clear(): void {
    for (const key of Object.keys(sessionStorage)) if (key.startsWith(PREFIX)) sessionStorage.removeItem(key);
    onScreen.clear();
  },
  /** Drafts wait for the operator who wrote them, and go when another signs in. */
  handTo(email: string): void {
    if ((sessionStorage.getItem(OWNER_KEY) ?? email) !== email) drafts.clear();
    sessionStorage.setItem(OWNER_KEY, email);
  },
  isOnScreen: (key: string): boolean => onScreen.has(key),
  isEditing: (): boolean => onScreen.size > 0,
};
