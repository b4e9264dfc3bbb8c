import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import type {AxiosRequestConfig} from 'axios';
import {serverReachabilityChanged} from '../store/connectivitySlice';
import type {StoreContext} from '../store/context';
import {guestSessionExpired} from '../store/sessionActions';
import type {GuestState} from '../store/guestSlice';
import {convertToApiError, isConnectionError, type ApiError} from './apiError';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

export interface ApiResponseMeta {
  status: number;
  etag?: string;
}

/** The contract sends a list as one comma-separated parameter. */
function joinListParams(params: ApiRequest['params'] = {}) {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.join(',') : value,
    ]),
  );
}

/** Returns the guest token when `url` is the guest's order or one of its files. */
function findGuestToken({session}: GuestState, url: string) {
  if (!session?.token) {
    return undefined;
  }
  const guestUrls = [
    `/orders/${encodeURIComponent(session.orderId)}`,
    ...session.fileKeys.map(key => `/files/${encodeURIComponent(key)}`),
  ];
  return guestUrls.includes(url) ? session.token : undefined;
}

export const baseQuery: BaseQueryFn<
  ApiRequest,
  unknown,
  ApiError,
  {},
  ApiResponseMeta
> = async ({url, method, params, headers, body}, queryApi) => {
  const {dispatch, getState, signal} = queryApi;
  const {apiClient} = queryApi.extra as StoreContext;
  const {guest} = getState() as {guest: GuestState};
  const guestToken = findGuestToken(guest, url);
  const config: AxiosRequestConfig = {
    url,
    method,
    headers,
    signal,
    params: joinListParams(params),
    data: body,
  };
  try {
    const response = await (guestToken
      ? apiClient.sendGuestRequest(config, guestToken)
      : apiClient.sendRequest(config));
    dispatch(serverReachabilityChanged(true));
    return {
      data: response.data || null,
      meta: {status: response.status, etag: response.headers.etag},
    };
  } catch (cause) {
    const error = convertToApiError(cause);
    if (error.errorCode !== 'cancelled') {
      dispatch(serverReachabilityChanged(!isConnectionError(error)));
    }
    if (guestToken && error.errorCode === 'unauthorized') {
      dispatch(guestSessionExpired());
    }
    return {error};
  }
};
