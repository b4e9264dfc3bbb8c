import type {LanguagePreference} from '../store/preferencesSlice';
import type {Language} from '.';

/** Returns the chosen language, else the device's first supported one, else Spanish. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageTags: string[],
): Language {
  if (preference !== 'device') {
    return preference;
  }
  const supportedLanguage = deviceLanguageTags
    .map(tag => tag.split('-')[0])
    .find(language => language === 'es' || language === 'en');
  return supportedLanguage ?? 'es';
}
