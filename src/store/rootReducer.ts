import {combineReducers} from '@reduxjs/toolkit';
import {baseApi} from '../api/baseApi';
import type {Services} from '../services';
import {appointmentsPersistence, appointmentsSlice} from './appointmentsSlice';
import {cartPersistence, cartSlice} from './cartSlice';
import {catalogPersistence, catalogSlice} from './catalogSlice';
import {checkoutPersistence, checkoutSlice} from './checkoutSlice';
import {connectivitySlice} from './connectivitySlice';
import {folioLockPersistence, folioLockSlice} from './folioLockSlice';
import {guestSlice} from './guestSlice';
import {
  notificationsPersistence,
  notificationsSlice,
} from './notificationsSlice';
import {persistSlice} from './persistence';
import {preferencesPersistence, preferencesSlice} from './preferencesSlice';
import {sessionPersistence, sessionSlice} from './sessionSlice';
import {vouchersPersistence, vouchersSlice} from './vouchersSlice';

export function createRootReducer(services: Services) {
  return combineReducers({
    api: baseApi.reducer,
    connectivity: connectivitySlice.reducer,
    guest: guestSlice.reducer,
    appointments: persistSlice(
      appointmentsSlice,
      appointmentsPersistence,
      services,
    ),
    cart: persistSlice(cartSlice, cartPersistence, services),
    catalog: persistSlice(catalogSlice, catalogPersistence, services),
    checkout: persistSlice(checkoutSlice, checkoutPersistence, services),
    folioLock: persistSlice(folioLockSlice, folioLockPersistence, services),
    notifications: persistSlice(
      notificationsSlice,
      notificationsPersistence,
      services,
    ),
    preferences: persistSlice(
      preferencesSlice,
      preferencesPersistence,
      services,
    ),
    session: persistSlice(sessionSlice, sessionPersistence, services),
    vouchers: persistSlice(vouchersSlice, vouchersPersistence, services),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
