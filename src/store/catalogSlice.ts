import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Persistence} from './persistence';

export type CatalogResource = 'studies' | 'branches' | 'guide';

export interface CachedResponse {
  /** Read it through `catalogSelectors`, which discard a corrupt body. */
  body: unknown;
  etag?: string;
}

export type CatalogState = Record<CatalogResource, CachedResponse | null> & {
  /** When the server last confirmed each resource, in epoch milliseconds. */
  updatedAt: Partial<Record<CatalogResource, number>>;
};

interface Refresh {
  resource: CatalogResource;
  updatedAt: number;
  /** Absent when the cached response is still current. */
  response?: CachedResponse;
}

const initialState: CatalogState = {
  studies: null,
  branches: null,
  guide: null,
  updatedAt: {},
};

export const catalogPersistence: Persistence<CatalogState> = {
  storage: 'public',
  version: 1,
};

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogRefreshed(state, {payload}: PayloadAction<Refresh>) {
      state.updatedAt[payload.resource] = payload.updatedAt;
      if (payload.response) {
        state[payload.resource] = payload.response;
      }
    },
  },
});

export const {catalogRefreshed} = catalogSlice.actions;
