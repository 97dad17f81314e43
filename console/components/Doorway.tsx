import type { ReactElement, ReactNode } from 'react';
import { useWords } from '../utils/strings';
import styles from './Brand.module.css';
import { LanguageSelect } from './LanguageSelect';

export function Brand(): ReactElement {
  const { t } = useWords();
  return (
    <p className={styles.brand}>
      <span className={styles.pole} />
      <span>{t('common.product')}</span>
    </p>
  );
}

/** The whole window, for someone who is not inside the console yet. */
export function Doorway({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useWords();
  return (
    <main className={styles.doorway}>
      <title>{`${title} · ${t('common.product')}`}</title>
      <div className={styles.ticket}>
        <div data-signboard>
          <Brand />
        </div>
        <div className="stack">
          <h1>{title}</h1>
          {children}
        </div>
      </div>
      <LanguageSelect />
    </main>
  );
}
