import type { ReactElement } from 'react';
import type { Language } from '#domain/languages';
import ja from '../../../docs/staff.ja.md';
import en from '../../../docs/staff.md';
import { Page } from '../../components/Page';
import { useWords } from '../../utils/strings';
import styles from './Guide.module.css';

const GUIDES: Record<Language, string> = { en, ja };

/** The manual's page for shop staff, which the build turns into HTML. */
export function GuideScreen(): ReactElement {
  const { t, language } = useWords();
  return (
    <Page title={t('common.nav.guide')}>
      <div className={styles.guide} dangerouslySetInnerHTML={{ __html: GUIDES[language] }} />
    </Page>
  );
}
