import {spawn} from 'redux-saga/effects';
import {appointmentsSaga} from './appointmentsSaga';
import {catalogSaga} from './catalogSaga';
import {checkoutSaga} from './checkoutSaga';
import {connectivitySaga} from './connectivitySaga';
import type {StoreContext} from './context';
import {guestSaga} from './guestSaga';
import {notificationsSaga} from './notificationsSaga';
import type {Saga} from './sagaEffects';
import {sessionSaga} from './sessionSaga';

const sagas: ((context: StoreContext) => Saga)[] = [
  connectivitySaga,
  sessionSaga,
  guestSaga,
  catalogSaga,
  checkoutSaga,
  appointmentsSaga,
  notificationsSaga,
];

/** Starts once stored state is restored. `spawn` keeps one saga's failure from stopping the others. */
export function* rootSaga(context: StoreContext): Saga {
  for (const saga of sagas) {
    yield spawn(saga, context);
  }
}
