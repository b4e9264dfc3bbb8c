import {createAction} from '@reduxjs/toolkit';
import type {Patient} from '../api/types.generated';

// These live apart from the slices because the API layer, which the slices import, dispatches them.

export type SignOutReason =
  | 'requested'
  | 'expired'
  | 'all_devices'
  | 'account_deleted';

/** The patient's tokens are stored, and requests now carry them. */
export const signedIn = createAction<Patient>('session/signedIn');

/** Ends the session and clears everything private from the device. */
export const signedOut = createAction<SignOutReason>('session/signedOut');

/** The guest's 30 minutes are over, or the server refused the guest token. */
export const guestSessionExpired = createAction('guest/sessionExpired');
