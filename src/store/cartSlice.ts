import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {isApiError} from '../api/apiError';
import {api} from '../api/endpoints.generated';
import {
  getTotalCentavos,
  groupByStudy,
  isSameLine,
  MAX_LINE_COUNT,
  MAX_QUANTITY,
  mergeItems,
  subtractLines,
  type CartItem,
  type CartLine,
  type CartLineKey,
} from '../utils/cart';
import {catalogRefreshed} from './catalogSlice';
import {isStudyList} from './catalogValidation';
import {paymentConfirmed} from './checkoutSlice';
import type {Persistence} from './persistence';

export interface CartPriceChange
  extends Pick<CartItem, 'studyId' | 'name' | 'englishName'> {
  previousPriceMXN: string;
  /** Absent when the study is no longer sold, and has left the cart. */
  currentPriceMXN?: string;
}

export interface CartState {
  items: CartItem[];
  /** What changed since the patient last chose to pay. */
  priceChanges: CartPriceChange[];
}

const initialState: CartState = {items: [], priceChanges: []};

export const cartPersistence: Persistence<CartState> = {
  storage: 'secure',
  version: 1,
  resetsOnSignOut: true,
};

function addItem(state: CartState, item: CartItem) {
  if (state.items.length === 0) {
    state.priceChanges = [];
  }
  // The cart's price can be newer than the cached catalog's, and a study has one price.
  const {unitPriceMXN} =
    state.items.find(other => other.studyId === item.studyId) ?? item;
  const items = mergeItems([...state.items, {...item, unitPriceMXN}]);
  state.items = groupByStudy(items.slice(0, MAX_LINE_COUNT));
}

function applyPrice(state: CartState, studyId: string, price?: string) {
  const item = state.items.find(other => other.studyId === studyId);
  if (!item || item.unitPriceMXN === price) {
    return;
  }
  const {name, englishName, unitPriceMXN} = item;
  const previousPriceMXN =
    state.priceChanges.find(change => change.studyId === studyId)
      ?.previousPriceMXN ?? unitPriceMXN;
  state.priceChanges = [
    ...state.priceChanges.filter(change => change.studyId !== studyId),
    {studyId, name, englishName, previousPriceMXN, currentPriceMXN: price},
  ].filter(change => change.previousPriceMXN !== change.currentPriceMXN);
  state.items = state.items.flatMap(other => {
    if (other.studyId !== studyId) {
      return other;
    }
    return price === undefined ? [] : {...other, unitPriceMXN: price};
  });
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    itemAdded(state, {payload}: PayloadAction<CartItem>) {
      addItem(state, payload);
    },
    /** Raises each line to the given quantity, so that a second "buy again" adds nothing. */
    itemsRestored(state, {payload}: PayloadAction<CartItem[]>) {
      subtractLines(mergeItems(payload), state.items).forEach(item =>
        addItem(state, item),
      );
    },
    /** A quantity of 0 removes the line. */
    quantityChanged(state, {payload}: PayloadAction<CartLine>) {
      const quantity = Math.min(payload.quantity, MAX_QUANTITY);
      state.items = state.items
        .map(item => (isSameLine(item, payload) ? {...item, quantity} : item))
        .filter(item => item.quantity > 0);
      state.priceChanges = state.priceChanges.filter(change =>
        state.items.some(item => item.studyId === change.studyId),
      );
    },
    personChanged(
      state,
      {payload}: PayloadAction<{line: CartLineKey; forPersonId: string | null}>,
    ) {
      const {line, forPersonId} = payload;
      state.items = mergeItems(
        state.items.map(item =>
          isSameLine(item, line) ? {...item, forPersonId} : item,
        ),
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(paymentConfirmed, (state, {payload}) => {
        state.items = subtractLines(state.items, payload.lines);
      })
      .addCase(catalogRefreshed, (state, {payload: {resource, response}}) => {
        const studies = response?.body;
        if (resource === 'studies' && isStudyList(studies)) {
          for (const {studyId} of state.items) {
            const study = studies.find(other => other.id === studyId);
            applyPrice(state, studyId, study?.priceMXN);
          }
        }
      })
      .addMatcher(api.endpoints.createPurchase.matchFulfilled, state => {
        state.priceChanges = [];
      })
      .addMatcher(
        api.endpoints.createPurchase.matchRejected,
        (state, {payload}) => {
          const changes = isApiError(payload) ? payload.priceChanges : [];
          changes?.forEach(change =>
            applyPrice(state, change.studyId, change.currentPriceMXN),
          );
        },
      )
      .addMatcher(
        api.endpoints.listDependents.matchFulfilled,
        (state, {payload: dependents}) => {
          // As on the server, what was for a deleted dependent passes to the account holder.
          const isOrphaned = ({forPersonId}: CartItem) =>
            forPersonId !== null &&
            !dependents.some(dependent => dependent.id === forPersonId);
          if (state.items.some(isOrphaned)) {
            state.items = mergeItems(
              state.items.map(item =>
                isOrphaned(item) ? {...item, forPersonId: null} : item,
              ),
            );
          }
        },
      ),
  selectors: {
    selectCartItems: state => state.items,
    selectCartUnitCount: state =>
      state.items.reduce((count, item) => count + item.quantity, 0),
    selectCartTotalCentavos: state => getTotalCentavos(state.items),
    selectPriceChanges: state => state.priceChanges,
  },
});

export const {itemAdded, itemsRestored, quantityChanged, personChanged} =
  cartSlice.actions;

export const {
  selectCartItems,
  selectCartUnitCount,
  selectCartTotalCentavos,
  selectPriceChanges,
} = cartSlice.selectors;
