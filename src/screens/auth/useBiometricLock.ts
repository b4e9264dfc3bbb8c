import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  biometricLockChanged,
  selectIsBiometricLockEnabled,
} from '../../store/preferencesSlice';

/** The setting of the biometric lock. Changing it either way takes a successful check. */
export function useBiometricLock() {
  const {t} = useTranslation();
  const {biometrics} = useServices();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsBiometricLockEnabled);
  const [isEnrolled, setIsEnrolled] = useState(true);

  useEffect(() => {
    biometrics.isAvailable().then(setIsEnrolled, () => setIsEnrolled(false));
  }, [biometrics]);

  const setEnabled = useCallback(
    async (shouldEnable: boolean) => {
      const isAuthenticated = await biometrics.authenticate({
        title: t('auth.lock.confirmPrompt'),
        cancelLabel: t('common.cancel'),
      });
      if (isAuthenticated) {
        dispatch(biometricLockChanged(shouldEnable));
      }
    },
    [biometrics, dispatch, t],
  );

  // An enabled lock can be turned off with the passcode after the fingerprints are removed.
  return {isAvailable: isEnrolled || isEnabled, isEnabled, setEnabled};
}
