import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';

/** The cache into which the generated and per-area files inject their endpoints. */
export const baseApi = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  tagTypes: [
    'Appointments',
    'Availability',
    'BillingDetails',
    'Dependents',
    'DoctorLinks',
    'Invoices',
    'Notifications',
    'NotificationSettings',
    'Orders',
    'Purchases',
  ],
  endpoints: () => ({}),
});
