import {createSelector} from '@reduxjs/toolkit';
import type {CatalogResource, CatalogState} from './catalogSlice';
import {isBranchList, isGuide, isStudyList} from './catalogValidation';

function createBodySelector<Body>(
  resource: CatalogResource,
  isValid: (body: unknown) => body is Body,
) {
  return createSelector(
    (state: {catalog: CatalogState}) => state.catalog[resource],
    response =>
      response && isValid(response.body) ? response.body : undefined,
  );
}

/** Each selector returns undefined until its resource is loaded, or when the stored copy is corrupt. */
export const selectStudies = createBodySelector('studies', isStudyList);
export const selectBranches = createBodySelector('branches', isBranchList);
export const selectGuide = createBodySelector('guide', isGuide);
