import {createSlice} from '@reduxjs/toolkit';
import type {Persistence} from './persistence';

export interface CartState {}

const initialState: CartState = {};

export const cartPersistence: Persistence<CartState> = {
  storage: 'secure',
  version: 1,
  resetsOnSignOut: true,
};

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {},
});
