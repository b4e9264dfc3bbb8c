import {createSelector} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useCatalogRefresh} from '../../api/catalog';
import type {Study} from '../../api/types.generated';
import {selectStudies} from '../../store/catalogSelectors';
import {useAppSelector} from '../../store/hooks';
import type {RootState} from '../../store/rootReducer';
import {searchItems} from '../../utils/search';
import {createStudyIndex, localizeStudy, sortStudies} from './studyCatalog';

/** Returns the active studies in `language`, and the same studies by ID. */
export const selectLocalizedStudies = createSelector(
  [selectStudies, (_state: RootState, language: string) => language],
  (cachedStudies, language) => {
    const studies =
      cachedStudies &&
      sortStudies(cachedStudies.map(study => localizeStudy(study, language)));
    const studiesById: ReadonlyMap<string, Study> = new Map(
      studies?.map(study => [study.id, study]),
    );
    return {studies, studiesById};
  },
);

/** Returns the cached catalog in the app's language. `studies` is undefined until the first load. */
export function useStudies() {
  const {language} = useTranslation().i18n;
  const catalog = useAppSelector(state =>
    selectLocalizedStudies(state, language),
  );
  return {...catalog, ...useCatalogRefresh('studies')};
}

/** Returns the `studies` that match `searchText`, best first. Launch does not pay for the index. */
export function useStudySearch(
  studies: Study[] | undefined,
  searchText: string,
) {
  const getIndex = useMemo(() => {
    let index: ReturnType<typeof createStudyIndex> | undefined;
    return () => (index ??= createStudyIndex(studies ?? []));
  }, [studies]);
  return useMemo(
    () =>
      searchText.trim() ? searchItems(getIndex(), searchText) : studies ?? [],
    [getIndex, searchText, studies],
  );
}
