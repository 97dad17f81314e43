import type { ReactElement } from 'react';
import { useWords } from '../utils/strings';
import { Button } from './Button';
import { Doorway } from './Doorway';
import { Page } from './Page';

/** What an error boundary shows. React hands the error to the root's `onCaughtError`, which reports it. */
export function Crashed({ standalone }: { standalone?: boolean }): ReactElement {
  const { t } = useWords();
  const Frame = standalone ? Doorway : Page;
  // Both reload, which also mends a tab left open across a release.
  return (
    <Frame title={t('common.crash.title')}>
      <p role="alert">{t('common.crash.body')}</p>
      <div className="row">
        <Button variant="primary" onClick={() => location.reload()}>
          {t('common.retry')}
        </Button>
        <Button onClick={() => location.assign(import.meta.env.BASE_URL)}>{t('common.crash.home')}</Button>
      </div>
    </Frame>
  );
}
