import type {Study} from '../../api/types.generated';
import {createSearchIndex, sortByText} from '../../utils/search';

const UNRANKED = Number.MAX_SAFE_INTEGER;

/** Returns `study` with its text in `language`. Text without a translation stays in Spanish. */
export function localizeStudy(study: Study, language: string): Study {
  const {english} = study;
  if (language !== 'en' || !english) {
    return study;
  }
  return {
    ...study,
    name: english.name || study.name,
    description: english.description || study.description,
    sampleType: english.sampleType || study.sampleType,
    preparation: english.preparation || study.preparation,
    restrictions: english.restrictions?.length
      ? english.restrictions
      : study.restrictions,
    // A doctor's order in Mexico names the study in Spanish.
    synonyms: [study.name, ...(study.synonyms ?? [])],
  };
}

/** Returns the featured studies by rank, and then the rest by name. */
export function sortStudies(studies: readonly Study[]): Study[] {
  return sortByText(studies, study => study.name).sort(
    (a, b) => (a.featuredRank ?? UNRANKED) - (b.featuredRank ?? UNRANKED),
  );
}

/** A package also matches the names of the studies that it contains. */
export function createStudyIndex(studies: readonly Study[]) {
  const namesById = new Map(studies.map(study => [study.id, study.name]));
  return createSearchIndex(studies, study => [
    study.name,
    [study.english?.name, ...(study.synonyms ?? [])].join(' '),
    [
      study.sampleType,
      ...(study.includedStudyIds ?? []).map(id => namesById.get(id)),
    ].join(' '),
  ]);
}
