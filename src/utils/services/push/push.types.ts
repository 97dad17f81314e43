export interface Push {
  /** This installation's token, or null where there is none or it cannot be had. */
  token(): Promise<string | null>;
  onTokenRefresh(listener: (token: string) => void): () => void;
  /** Makes the token useless to whoever still holds it. */
  revokeToken(): Promise<void>;
}
