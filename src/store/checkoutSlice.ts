import {createSlice} from '@reduxjs/toolkit';
import type {Persistence} from './persistence';

export interface CheckoutState {}

const initialState: CheckoutState = {};

export const checkoutPersistence: Persistence<CheckoutState> = {
  storage: 'secure',
  version: 1,
  resetsOnSignOut: true,
};

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {},
});
