import {nanoid, type Action} from '@reduxjs/toolkit';
import {
  call,
  put,
  race,
  spawn,
  take,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {getErrorCode, isApiError} from '../api/apiError';
import {catalogApi} from '../api/catalog';
import {getReceivedPurchases, purchasesApi} from '../api/purchases';
import type {Purchase, PurchaseInput} from '../api/types.generated';
import type {BrowserService, PaymentPageResult} from '../services/browser';
import {toCartLines} from '../utils/cart';
import {
  attemptStarted,
  canResumeAttempt,
  checkoutEnded,
  paymentConfirmed,
  paymentPageClosed,
  paymentRequested,
  purchaseCreated,
  selectCheckout,
  type CheckoutAttempt,
} from './checkoutSlice';
import type {StoreContext} from './context';
import {keepSubscribed} from './keepSubscribed';
import {ignoreFailure, runRequest, selectState, type Saga} from './sagaEffects';
import {signedOut} from './sessionActions';
import {selectPatient} from './sessionSlice';

const {createPurchase, getPurchase, purchasePages} = purchasesApi.endpoints;

function* sendAttempt({
  idempotencyKey,
  input,
}: CheckoutAttempt): Saga<Purchase> {
  return yield* runRequest(
    createPurchase.initiate({
      'Idempotency-Key': idempotencyKey,
      purchaseInput: input,
    }),
  );
}

function* createOrResumePurchase(input: PurchaseInput): Saga<Purchase> {
  const checkout = yield* selectState(selectCheckout);
  if (checkout.attempt && canResumeAttempt(checkout, input)) {
    const purchase = yield* sendAttempt(checkout.attempt);
    // After a lost response, the purchase can time out without the patient ever seeing it.
    const hasFailedUnseen = !checkout.purchase && purchase.status === 'failed';
    if (!hasFailedUnseen) {
      return purchase;
    }
  }
  const attempt = {idempotencyKey: nanoid(), input};
  yield put(attemptStarted(attempt));
  return yield* sendAttempt(attempt);
}

function* refreshStudies(): Saga {
  const {refreshCatalog} = catalogApi.endpoints;
  yield* runRequest(refreshCatalog.initiate('studies', {forceRefetch: true}));
}

function* runCheckout(browser: BrowserService, input: PurchaseInput): Saga {
  try {
    const purchase = yield* createOrResumePurchase(input);
    yield put(purchaseCreated(purchase));
    if (purchase.paymentUrl) {
      const pageResult: PaymentPageResult = yield call(
        [browser, browser.openPaymentPage],
        purchase.paymentUrl,
      );
      yield put(paymentPageClosed(pageResult));
      // Only the server knows whether the card was charged. If this fails, the screen keeps asking.
      yield* ignoreFailure(() =>
        runRequest(
          getPurchase.initiate({purchaseId: purchase.id}, {forceRefetch: true}),
        ),
      );
    }
    yield put(checkoutEnded(null));
  } catch (error) {
    yield put(
      checkoutEnded(isApiError(error) ? error : {errorCode: 'internal_error'}),
    );
    if (getErrorCode(error) === 'price_changed') {
      yield spawn(ignoreFailure, refreshStudies);
    }
  }
}

/** Takes each newly paid purchase's own lines out of the cart, however late its payment arrived. */
function* confirmPayments(action: Action): Saga {
  const {unconfirmedPurchaseIds} = yield* selectState(selectCheckout);
  const patient = yield* selectState(selectPatient);
  for (const {id, paidAt, isRefundDue, items} of getReceivedPurchases(action)) {
    if (paidAt && unconfirmedPurchaseIds.includes(id)) {
      // A duplicate's lines already left with its retry.
      const lines = isRefundDue ? [] : toCartLines(items, patient?.id);
      yield put(paymentConfirmed({purchaseId: id, lines}));
    }
  }
}

export function* checkoutSaga({services}: StoreContext): Saga {
  yield takeLeading(paymentRequested, function* ({payload}) {
    yield race([call(runCheckout, services.browser, payload), take(signedOut)]);
  });
  yield takeEvery(
    (action: Action) => getReceivedPurchases(action).length > 0,
    confirmPayments,
  );
  yield* keepSubscribed(purchasePages.initiate());
}
