import {act} from '@testing-library/react-native';

import {navigationRef} from '../../src/navigation/navigationRef';
import type {BookingParams} from '../../src/screens/appointments/rules/bookingFlow';
import {buildPurchase} from '../api/purchases';
import {pressButton, pressControl} from './interactions';
import {advanceTime, renderApp} from './renderApp';
import type {TestDevice} from './testDevice';

export const GLUCOSE_AT_DEL_VALLE = {
  studyIds: ['glucosa'],
  branchId: 'del-valle',
};
export const TOMORROW_AT_0730 = '2027-01-12T13:30:00.000Z';

/** Gives Ana one paid glucose test. */
export function addPurchase({server}: TestDevice) {
  server.purchases.purchases.push(buildPurchase());
}

/** Opens the flow after the launch has loaded the catalog and the purchases. */
export async function startBooking(
  params: BookingParams,
  arrange?: (device: TestDevice) => unknown,
  isSignedIn = true,
) {
  const app = await renderApp({isSignedIn, screen: 'Appointments', arrange});
  act(() => navigationRef.navigate('BookAppointment', params));
  await advanceTime();
  await advanceTime();
  return app;
}

export async function chooseSlot(time = '7:30') {
  await pressControl('radio', time);
  await pressButton('Continuar');
}
