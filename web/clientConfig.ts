import type { ClientConfig } from '#domain/api/clientConfig';
import { SECOND_MS } from '#domain/time';
import { browserNotes } from '../src/utils/device/browserNotes.web';

const KEPT = 'clientConfig';
const PATIENCE_MS = SECOND_MS;

async function fetchConfig(): Promise<ClientConfig> {
  const reply = await fetch('/client-config');
  if (!reply.ok) throw new Error(`/client-config answered ${reply.status}`);
  const text = await reply.text();
  const config = JSON.parse(text) as ClientConfig;
  browserNotes.write(KEPT, text);
  return config;
}

/** The server's settings, or the last ones that it gave if it does not answer soon: a chart must open with no signal. */
export async function loadConfig(): Promise<ClientConfig> {
  const kept = browserNotes.read(KEPT);
  if (!kept) return fetchConfig();
  const fresh = await Promise.race([
    fetchConfig().catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  return fresh ?? (JSON.parse(kept) as ClientConfig);
}
