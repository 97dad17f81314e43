import type { ReactElement } from 'react';
import { LANGUAGE_NAMES, LANGUAGES } from '#domain/languages';
import { PageLinks } from '../../components/account/PageLinks';
import { optionsOf, Select, Text } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { languageChosen, selectLanguageChoice } from '../../store/language/slice';
import { useWords } from '../../utils/strings';
import { THIS_APP } from '../../utils/thisApp';
import { Section } from './Section';

export function AppSection(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const languages = optionsOf(LANGUAGES, (language) => LANGUAGE_NAMES[language]);
  return (
    <Section title={t('me.language.section')}>
      <Select
        label={t('me.language.label')}
        options={[{ value: null, label: t('me.language.device') }, ...languages]}
        value={useAppSelector(selectLanguageChoice)}
        onChange={(choice) => dispatch(languageChosen(choice))}
      />
      <PageLinks />
      <Text variant="caption" color="inkSoft">
        {t('appStatus.version', THIS_APP)}
      </Text>
    </Section>
  );
}
