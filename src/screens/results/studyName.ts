import type {OrderStudySummary} from '../../api/types.generated';
import type {Language} from '../../i18n';

/** Returns the lab's English name when the app is in English and the lab published one. */
export function getOrderStudyName(
  {name, englishName}: Pick<OrderStudySummary, 'name' | 'englishName'>,
  language: Language,
): string {
  return (language === 'en' && englishName) || name;
}
