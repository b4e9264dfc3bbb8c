import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {FailureScreen} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {i18n} from '../../i18n';
import {resolveLanguage} from '../../i18n/resolveLanguage';

interface StorageFailureScreenProps {
  onRetry(): void;
  onDiscard(): void;
}

/** Shown instead of the app when the device fails to read its stored data. */
export function StorageFailureScreen({
  onRetry,
  onDiscard,
}: StorageFailureScreenProps) {
  const {t} = useTranslation();
  const {locale, splash} = useServices();

  useLayoutEffect(() => {
    // The language preference is part of the unreadable data.
    i18n.changeLanguage(resolveLanguage('device', locale.getLanguageTags()));
    splash.hide();
  }, [locale, splash]);

  return (
    <FailureScreen
      icon="lock-closed-outline"
      title={t('auth.storageFailure.title')}
      message={t('auth.storageFailure.message')}
      action={{label: t('common.retry'), onPress: onRetry}}
      secondaryAction={{
        label: t('auth.storageFailure.discard'),
        onPress: onDiscard,
      }}
    />
  );
}
