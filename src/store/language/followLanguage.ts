import { createAction } from '@reduxjs/toolkit';
import type { Language } from '#domain/languages';
import { deviceLanguage, watchDeviceLanguage } from '../../utils/device/language';
import { currentWords, setLanguage } from '../../utils/strings';
import type { BackgroundTask } from '../types';
import { selectLanguageChoice } from './slice';

/** Follows each change of the app's language, for wording that lives outside the screens, such as a planned alert. */
export const languageApplied = createAction<Language>('language/applied');

export const followLanguage: BackgroundTask = ({ dispatch, getState, listen }) => {
  const apply = (): void => {
    const before = currentWords().language;
    const language = selectLanguageChoice(getState()) ?? deviceLanguage();
    setLanguage(language);
    if (language !== before) dispatch(languageApplied(language));
  };
  apply();
  listen({
    predicate: (_action, now, before) => selectLanguageChoice(now) !== selectLanguageChoice(before),
    effect: apply,
  });
  return watchDeviceLanguage(apply);
};
