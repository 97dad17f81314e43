import { createRoot } from 'react-dom/client';
import { SECOND_MS } from '#domain/time';
import { App, startApp } from '../App';
import { loadLaterScreens } from '../src/navigators/later.web';
import { currentWords } from '../src/utils/strings';
import { loadConfig } from './clientConfig';
import { followReleases } from './releases';

/** By then the first screen has been drawn, and the line and the processor are free. */
const SETTLED_MS = SECOND_MS / 2;

const root = createRoot(document.getElementById('root') as HTMLElement);

loadConfig().then(
  (config) => {
    // Leaflet needs no key.
    root.render(<App {...startApp({ ...config, apiUrl: location.origin, hasMapsKey: true })} />);
    setTimeout(() => requestAnimationFrame(() => loadLaterScreens().then(followReleases)), SETTLED_MS);
  },
  () =>
    root.render(
      <p role="alert">
        {currentWords().t('common.failure.broken')} <a href={location.href}>{currentWords().t('common.retry')}</a>
      </p>,
    ),
);
