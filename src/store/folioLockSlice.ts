import {createSlice} from '@reduxjs/toolkit';
import type {Persistence} from './persistence';

export interface FolioLockState {}

const initialState: FolioLockState = {};

export const folioLockPersistence: Persistence<FolioLockState> = {
  storage: 'secure',
  version: 1,
};

export const folioLockSlice = createSlice({
  name: 'folioLock',
  initialState,
  reducers: {},
});
