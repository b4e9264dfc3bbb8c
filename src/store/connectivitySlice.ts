import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface ConnectivityState {
  hasNetwork: boolean;
  /** False from a request that got no response until the next response. */
  isServerReachable: boolean;
}

const initialState: ConnectivityState = {
  hasNetwork: true,
  isServerReachable: true,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    networkChanged(state, {payload: hasNetwork}: PayloadAction<boolean>) {
      // A failure on the previous connection says nothing about a new one.
      if (hasNetwork && !state.hasNetwork) {
        state.isServerReachable = true;
      }
      state.hasNetwork = hasNetwork;
    },
    serverReachabilityChanged(state, {payload}: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectHasNetwork: state => state.hasNetwork,
    selectIsOnline: state => state.hasNetwork && state.isServerReachable,
  },
});

export const {networkChanged, serverReachabilityChanged} =
  connectivitySlice.actions;
export const {selectHasNetwork, selectIsOnline} = connectivitySlice.selectors;
