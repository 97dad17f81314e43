import { createRoot } from 'react-dom/client';
import type { ClientConfig } from '#domain/api/clientConfig';
import { App, startApp } from '../App';
import { currentWords } from '../src/utils/strings';

const root = createRoot(document.getElementById('root') as HTMLElement);

async function loadConfig(): Promise<ClientConfig> {
  const reply = await fetch('/client-config');
  if (!reply.ok) throw new Error(`/client-config answered ${reply.status}`);
  return (await reply.json()) as ClientConfig;
}

// Fetched now rather than at first use, by when the connection may be gone.
document.fonts.forEach((font) => void font.load());

loadConfig().then(
  // Leaflet needs no key.
  (config) => root.render(<App {...startApp({ ...config, apiUrl: location.origin, hasMapsKey: true })} />),
  () =>
    root.render(
      <p role="alert">
        {currentWords().t('common.failure.broken')} <a href={location.href}>{currentWords().t('common.retry')}</a>
      </p>,
    ),
);
