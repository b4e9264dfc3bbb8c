import {createSlice} from '@reduxjs/toolkit';
import {api} from '../api/endpoints.generated';
import type {Order, QuickResultsInput} from '../api/types.generated';
import {guestSessionExpired, signedOut} from './sessionActions';

export const GUEST_SESSION_MS = 30 * 60_000;

export interface GuestState {
  session: {
    orderId: string;
    /** Null once the session has expired. */
    token: string | null;
    /** The folio and access code, for linking the order. Null once the session has expired. */
    credentials: QuickResultsInput | null;
    /** Epoch milliseconds on the device's clock, which may differ from the server's. */
    expiresAt: number;
    /** The order's files, which are requested with the guest token too. */
    fileKeys: string[];
  } | null;
}

export type GuestStatus = 'none' | 'active' | 'expired';

const initialState: GuestState = {session: null};

function listFileKeys(order: Order): string[] {
  return order.studies.flatMap(({resultFileKey, imageSeries}) => [
    ...(resultFileKey ? [resultFileKey] : []),
    ...imageSeries.map(image => image.key),
  ]);
}

/** The access to one order that a folio and access code give. It is never stored. */
export const guestSlice = createSlice({
  name: 'guest',
  initialState,
  reducers: {
    guestSessionEnded: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(guestSessionExpired, ({session}) => {
        if (session) {
          session.token = null;
          session.credentials = null;
        }
      })
      .addMatcher(
        api.endpoints.createGuestSession.matchFulfilled,
        (state, {payload, meta}) => {
          state.session = {
            orderId: payload.orderId,
            token: payload.guestToken,
            credentials: meta.arg.originalArgs.quickResultsInput,
            expiresAt: meta.fulfilledTimeStamp + GUEST_SESSION_MS,
            fileKeys: [],
          };
        },
      )
      .addMatcher(
        api.endpoints.getOrder.matchFulfilled,
        ({session}, {payload}) => {
          if (session?.orderId === payload.id) {
            session.fileKeys = listFileKeys(payload);
          }
        },
      ),
  selectors: {
    selectGuestSession: state => state.session,
    selectGuestCredentials: state => state.session?.credentials,
    selectGuestStatus: ({session}, orderId: string): GuestStatus => {
      if (session?.orderId !== orderId) {
        return 'none';
      }
      return session.token ? 'active' : 'expired';
    },
  },
});

export const {guestSessionEnded} = guestSlice.actions;
export const {selectGuestCredentials, selectGuestSession, selectGuestStatus} =
  guestSlice.selectors;
