import { ClientConfig } from '#domain/api/clientConfig';
import { REQUEST_TIMEOUT_MS } from '../failure';

export async function loadClientConfig(): Promise<ClientConfig> {
  const reply = await fetch('/client-config', { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  return ClientConfig.parse(await reply.json());
}
