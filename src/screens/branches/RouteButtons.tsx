import {useTranslation} from 'react-i18next';

import {Button, Column} from '../../components';
import type {Coordinates} from '../../services/location';
import {openRoute} from './directions';
import {useExternalLink} from './useExternalLink';

export function RouteButtons({branch}: {branch: Coordinates}) {
  const {t} = useTranslation();
  const openLink = useExternalLink();
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={t('branches.routeWithWaze')}
        onPress={() => openLink(browser => openRoute(browser, 'waze', branch))}
      />
      <Button
        variant="secondary"
        icon="map-outline"
        label={t('branches.routeWithGoogleMaps')}
        onPress={() =>
          openLink(browser => openRoute(browser, 'googleMaps', branch))
        }
      />
    </Column>
  );
}
