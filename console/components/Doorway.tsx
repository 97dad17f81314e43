import type { ReactElement, ReactNode } from 'react';
import { strings } from '../utils/strings';
import styles from './Brand.module.css';

export function Brand(): ReactElement {
  return (
    <p className={styles.brand}>
      <span className={styles.pole} />
      <span>{strings.common.product}</span>
    </p>
  );
}

/** The whole window, for someone who is not inside the console yet. */
export function Doorway({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <main className={styles.doorway}>
      <title>{`${title} · ${strings.common.product}`}</title>
      <div className={styles.ticket}>
        <div data-signboard>
          <Brand />
        </div>
        <div className="stack">
          <h1>{title}</h1>
          {children}
        </div>
      </div>
    </main>
  );
}
