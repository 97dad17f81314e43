import { Languages } from 'lucide-react';
import type { ReactElement } from 'react';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '#domain/languages';
import { classes } from '../utils/classes';
import { chooseLanguage } from '../utils/languageChoice';
import { useWords } from '../utils/strings';
import styles from './LanguageSelect.module.css';

/** Shows the language under its own name, so that someone who cannot read the page still finds it. */
export function LanguageSelect({ className }: { className?: string }): ReactElement {
  const { t, language } = useWords();
  return (
    <div className={classes(styles.language, className)}>
      <Languages />
      <span aria-hidden>{LANGUAGE_NAMES[language]}</span>
      <select
        aria-label={t('common.language')}
        value={language}
        onChange={({ target }) => chooseLanguage(target.value as Language)}
      >
        {LANGUAGES.map((option) => (
          <option key={option} value={option} lang={option}>
            {LANGUAGE_NAMES[option]}
          </option>
        ))}
      </select>
    </div>
  );
}
