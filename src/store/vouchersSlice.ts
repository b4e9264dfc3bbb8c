import {createSlice} from '@reduxjs/toolkit';
import type {Persistence} from './persistence';

export interface VouchersState {}

const initialState: VouchersState = {};

export const vouchersPersistence: Persistence<VouchersState> = {
  storage: 'secure',
  version: 1,
  resetsOnSignOut: true,
};

export const vouchersSlice = createSlice({
  name: 'vouchers',
  initialState,
  reducers: {},
});
