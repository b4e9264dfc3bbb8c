import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesContext';

/** Long enough to share a file or copy a bank's code without unlocking again. */
export const LOCK_AFTER_MS = 60_000;

/** `covered` hides the content in the background, so that it never shows before the lock does. */
export type LockState = 'open' | 'covered' | 'locked';

/** Locks at launch, and on return after `LOCK_AFTER_MS` in the background. */
export function useLockState(isEnabled: boolean) {
  const {t} = useTranslation();
  const {appState, biometrics} = useServices();
  const [state, setState] = useState<LockState>(isEnabled ? 'locked' : 'open');

  useEffect(() => {
    if (!isEnabled) {
      setState('open');
      return;
    }
    let leftAt = Date.now();
    return appState.subscribe(visibility => {
      if (visibility === 'background') {
        leftAt = Date.now();
        setState(current => (current === 'open' ? 'covered' : current));
        return;
      }
      const elapsedMs = Date.now() - leftAt;
      // A negative time means that the clock was set back.
      const next =
        elapsedMs >= 0 && elapsedMs < LOCK_AFTER_MS ? 'open' : 'locked';
      setState(current => (current === 'covered' ? next : current));
    });
  }, [appState, isEnabled]);

  const unlock = useCallback(async () => {
    const isAuthenticated = await biometrics.authenticate({
      title: t('auth.lock.unlockPrompt'),
      cancelLabel: t('common.cancel'),
    });
    if (isAuthenticated) {
      setState('open');
    }
  }, [biometrics, t]);

  return {state: isEnabled ? state : 'open', unlock};
}
