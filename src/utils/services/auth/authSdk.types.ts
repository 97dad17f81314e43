import type { Language } from '#domain/languages';

export interface AuthUser {
  uid: string;
  email: string | null;
  getIdToken(forceRefresh: boolean): Promise<string>;
  delete(): Promise<void>;
}

/** The calls of Firebase Authentication that the app makes. Failures carry Firebase's `auth/…` codes. */
export interface AuthSdk {
  currentUser(): AuthUser | null;
  onAuthStateChanged(listener: (user: AuthUser | null) => void): () => void;
  sendSignInLinkToEmail(email: string, language: Language): Promise<void>;
  isSignInWithEmailLink(url: string): boolean;
  signInWithEmailLink(email: string, link: string): Promise<unknown>;
  signOut(): Promise<void>;
  /** Keeps a link that has been taken in from being delivered again. */
  forgetLink(): void;
}
