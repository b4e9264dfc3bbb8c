import {all} from 'redux-saga/effects';
import {catalogApi} from '../api/catalog';
import {ignoreFailure, runRequest, type Saga} from './sagaEffects';

/** Refreshes everything at launch, so a screen that was never opened still works offline. */
export function* catalogSaga(): Saga {
  yield all(
    (['studies', 'branches', 'guide'] as const).map(resource =>
      ignoreFailure(() =>
        runRequest(catalogApi.endpoints.refreshCatalog.initiate(resource)),
      ),
    ),
  );
}
