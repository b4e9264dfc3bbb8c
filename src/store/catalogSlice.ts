import {createSlice} from '@reduxjs/toolkit';
import type {Persistence} from './persistence';

export interface CatalogState {}

const initialState: CatalogState = {};

export const catalogPersistence: Persistence<CatalogState> = {
  storage: 'public',
  version: 1,
};

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {},
});
