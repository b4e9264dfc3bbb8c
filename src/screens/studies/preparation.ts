import type {Restriction, Study} from '../../api/types.generated';
import {normalizeText} from '../../utils/search';

export type StudyPreparation = Pick<
  Study,
  'fastingHours' | 'preparation' | 'restrictions'
>;

export interface Preparation {
  /** The longest fast, or 0 when no study needs one. */
  fastingHours: number;
  restrictions: Restriction[];
  notes: string[];
}

function removeDuplicates<Item>(
  items: Item[],
  getText: (item: Item) => string,
): Item[] {
  const keys = items.map(item => normalizeText(getText(item)));
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** Returns one preparation for all `studies`. Steps merge only when title and detail both match. */
export function mergePreparation(
  studies: readonly StudyPreparation[],
): Preparation {
  return {
    fastingHours: Math.max(0, ...studies.map(study => study.fastingHours ?? 0)),
    restrictions: removeDuplicates(
      studies.flatMap(study => study.restrictions ?? []),
      ({title, detail = ''}) => `${title} ${detail}`,
    ),
    notes: removeDuplicates(
      studies.flatMap(study => study.preparation?.trim() || []),
      note => note,
    ),
  };
}
