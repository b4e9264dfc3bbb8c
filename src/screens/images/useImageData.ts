import {useEffect, useState} from 'react';

import {loadDataUri} from '../../api/fileTransfer';
import {useAppDispatch, useIsOnline} from '../../store/hooks';

type ImageData =
  | {status: 'loading'; progress: number}
  | {status: 'loaded'; uri: string}
  | {status: 'failed'};

const INITIAL_DATA: ImageData = {status: 'loading', progress: 0};

/** Holds the image `key` in memory while mounted, since image loaders cache URLs on disk. */
export function useImageData(key: string) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [data, setData] = useState<ImageData>(INITIAL_DATA);
  const isLoading = data.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    const updateData = (nextData: ImageData) =>
      signal.aborted || setData(nextData);
    const onProgress = (progress: number) =>
      setData(current =>
        current.status === 'loading' ? {...current, progress} : current,
      );
    dispatch(loadDataUri(key, {signal, onProgress})).then(
      uri => updateData({status: 'loaded', uri}),
      () => updateData({status: 'failed'}),
    );
    return () => controller.abort();
  }, [dispatch, key, isLoading]);

  useEffect(() => {
    if (isOnline) {
      setData(current =>
        current.status === 'failed' ? INITIAL_DATA : current,
      );
    }
  }, [isOnline]);

  return {
    data,
    retry: () => setData(INITIAL_DATA),
    reportFailure: () => setData({status: 'failed'}),
  };
}
