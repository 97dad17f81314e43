import 'virtual:palette.css';
import './components/base.css';
import './utils/validation';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import type { ClientConfig } from '#domain/api/clientConfig';
import { Button } from './components/Button';
import { Doorway } from './components/Doorway';
import { RootNavigator } from './navigators/RootNavigator';
import { createStore } from './store/createStore';
import { createAuth } from './utils/services/auth';
import { loadClientConfig } from './utils/services/clientConfig';
import { reportError, startCrashReporting } from './utils/services/crashReports';
import { strings } from './utils/strings';

const root = createRoot(document.getElementById('root') as HTMLElement, { onCaughtError: reportError });

function start(config: ClientConfig): void {
  startCrashReporting(config.bugsnag);
  root.render(
    <Provider store={createStore({ auth: createAuth(config) }, config)}>
      <RootNavigator />
    </Provider>,
  );
}

function showUnreachable(): void {
  root.render(
    <Doorway title={strings.common.unreachable}>
      <p>{strings.common.failure.offline}</p>
      <Button variant="primary" onClick={() => location.reload()}>
        {strings.common.retry}
      </Button>
    </Doorway>,
  );
}

loadClientConfig().then(start, showUnreachable);
