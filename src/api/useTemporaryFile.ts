import {useCallback, useEffect, useRef, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import type {LocalFile} from '../services/files';
import {useAppDispatch, useIsOnline} from '../store/hooks';
import {downloadFile} from './fileTransfer';

interface DownloadState {
  file?: LocalFile;
  error?: unknown;
}

/**
 * Downloads the file `key` for as long as the component shows it, and deletes it afterwards.
 * While it loads, both `file` and `error` are undefined. An undefined `key` downloads nothing.
 * A failed download is repeated when the connection returns.
 */
export function useTemporaryFile(key: string | undefined, baseName: string) {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  const [state, setState] = useState<DownloadState>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (key === undefined) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    const download = dispatch(downloadFile(key, baseName, {signal}));
    download.then(
      file => signal.aborted || setState({file}),
      error => signal.aborted || setState({error}),
    );
    return () => {
      controller.abort();
      setState({});
      // A failed download left no file, and the next launch removes one that cannot be deleted now.
      download.then(file => files.deleteFile(file)).catch(() => {});
    };
  }, [attemptCount, baseName, dispatch, files, key]);

  const retry = useCallback(() => setAttemptCount(count => count + 1), []);

  const isOnline = useIsOnline();
  const wasOnline = useRef(isOnline);
  useEffect(() => {
    if (state.error && isOnline && !wasOnline.current) {
      retry();
    }
    wasOnline.current = isOnline;
  }, [isOnline, retry, state.error]);

  return {...state, retry};
}
