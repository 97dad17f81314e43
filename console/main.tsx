import 'virtual:palette.css';
import './components/base.css';
import './utils/validation';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import type { ClientConfig } from '#domain/api/clientConfig';
import { Button } from './components/Button';
import { Doorway } from './components/Doorway';
import { RootNavigator } from './navigators/RootNavigator';
import { createStore } from './store/createStore';
import { ignoreKeysWhileComposing } from './utils/composition';
import { followLanguageChoice } from './utils/languageChoice';
import { createAuth } from './utils/services/auth';
import { loadClientConfig } from './utils/services/clientConfig';
import { reportError, startCrashReporting } from './utils/services/crashReports';
import { useWords } from './utils/strings';

const root = createRoot(document.getElementById('root') as HTMLElement, { onCaughtError: reportError });

function start(config: ClientConfig): void {
  startCrashReporting(config.bugsnag);
  root.render(
    <Provider store={createStore({ auth: createAuth(config) }, config)}>
      <RootNavigator />
    </Provider>,
  );
}

function Unreachable(): ReactElement {
  const { t } = useWords();
  return (
    <Doorway title={t('common.unreachable')}>
      <p>{t('errors.offline')}</p>
      <Button variant="primary" onClick={() => location.reload()}>
        {t('common.retry')}
      </Button>
    </Doorway>
  );
}

followLanguageChoice();
ignoreKeysWhileComposing();
loadClientConfig().then(start, () => root.render(<Unreachable />));
