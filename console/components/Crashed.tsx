import type { ReactElement } from 'react';
import { strings } from '../utils/strings';
import { Button } from './Button';
import { Doorway } from './Doorway';
import { Page } from './Page';

const words = strings.common.crash;

/** What an error boundary shows. React hands the error to the root's `onCaughtError`, which reports it. */
export function Crashed({ standalone }: { standalone?: boolean }): ReactElement {
  const Frame = standalone ? Doorway : Page;
  // Both reload, which also mends a tab left open across a release.
  return (
    <Frame title={words.title}>
      <p role="alert">{words.body}</p>
      <div className="row">
        <Button variant="primary" onClick={() => location.reload()}>
          {strings.common.retry}
        </Button>
        <Button onClick={() => location.assign(import.meta.env.BASE_URL)}>{words.home}</Button>
      </div>
    </Frame>
  );
}
