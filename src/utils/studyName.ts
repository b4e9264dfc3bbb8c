import type {Language} from '../i18n';

/** Returns the lab's English name when the app is in English and the lab published one. */
export function getStudyName(
  {name, englishName}: {name: string; englishName?: string},
  language: Language,
): string {
  return (language === 'en' && englishName) || name;
}
