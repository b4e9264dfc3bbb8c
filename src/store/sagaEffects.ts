import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {call, put, select} from 'redux-saga/effects';
import type {RootState} from './rootReducer';

/** The return type of a saga. Call one from another with `yield*` to get a typed result. */
export type Saga<Result = void> = Generator<unknown, Result, any>;

interface PendingRequest<Result> {
  unwrap(): Promise<Result>;
  unsubscribe?(): void;
}

export function* selectState<Value>(
  selector: (state: RootState) => Value,
): Saga<Value> {
  return yield select(selector);
}

/** Runs `endpoint.initiate(…)` and returns its data, or throws its `ApiError`. */
export function* runRequest<Result>(
  thunk: ThunkAction<PendingRequest<Result>, any, any, UnknownAction>,
): Saga<Result> {
  // `put` is typed for plain actions, but dispatches through the thunk middleware too.
  const request: PendingRequest<Result> = yield put(
    thunk as unknown as UnknownAction,
  );
  try {
    return yield call(request.unwrap);
  } finally {
    request.unsubscribe?.();
  }
}

/** Runs a step whose failure has no remedy and must not stop the saga. */
export function* ignoreFailure(
  step: () => Promise<unknown> | Saga<unknown>,
): Saga {
  try {
    yield call(step);
  } catch {}
}
