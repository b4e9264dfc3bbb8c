import {useDispatch, useSelector} from 'react-redux';
import {selectIsOnline} from './connectivitySlice';
import type {AppDispatch} from './createStore';
import type {RootState} from './rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Returns false while the device has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
