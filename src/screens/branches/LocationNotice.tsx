import {useTranslation} from 'react-i18next';

import {Notice} from '../../components';
import type {useDeviceLocation} from './useDeviceLocation';
import {useExternalLink} from './useExternalLink';

interface LocationNoticeProps {
  location: ReturnType<typeof useDeviceLocation>;
}

/** Offers to use the location, or says why there are no distances. Renders nothing once located. */
export function LocationNotice({
  location: {status, requestLocation},
}: LocationNoticeProps) {
  const {t} = useTranslation();
  const openLink = useExternalLink();
  if (status === 'located') {
    return null;
  }
  if (status === 'locating') {
    return (
      <Notice icon="locate-outline" message={t('branches.location.locating')} />
    );
  }
  return (
    <Notice
      icon="locate-outline"
      message={t(`branches.location.${status}.message`)}
      action={{
        label: t(`branches.location.${status}.action`),
        onPress:
          status === 'blocked'
            ? () => openLink(browser => browser.openAppSettings())
            : requestLocation,
      }}
    />
  );
}
