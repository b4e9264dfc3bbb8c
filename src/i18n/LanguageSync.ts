import {useEffect, useLayoutEffect} from 'react';

import {useSaveLocaleMutation} from '../api/account';
import {useServices} from '../context/ServicesContext';
import {useAppSelector, useIsOnline} from '../store/hooks';
import {selectLanguagePreference} from '../store/preferencesSlice';
import {selectPatient} from '../store/sessionSlice';
import {i18n} from '.';
import {resolveLanguage} from './resolveLanguage';

/** Applies the language preference to the screens and to the account's emails. */
export function LanguageSync() {
  const {locale} = useServices();
  const preference = useAppSelector(selectLanguagePreference);
  const accountLanguage = useAppSelector(state => selectPatient(state)?.locale);
  const isOnline = useIsOnline();
  const [saveLocale] = useSaveLocaleMutation();
  const language = resolveLanguage(preference, locale.getLanguageTags());

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) {
      saveLocale({localeInput: {locale: language}});
    }
  }, [accountLanguage, isOnline, language, saveLocale]);

  return null;
}
