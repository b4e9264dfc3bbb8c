import {useTranslation} from 'react-i18next';

import type {Branch} from '../../api/types.generated';
import {clusterItems} from '../../components/map/camera';
import type {MapMarker} from '../../services/branchMap';
import type {Coordinates} from '../../services/location';
import {BranchPin, PositionDot} from './MapPins';

interface MapMarkerOptions {
  branches: readonly Branch[];
  zoom: number;
  selectedId?: string;
  position?: Coordinates;
  /** Receives the branches under the pressed marker. */
  onPress?: (branches: Branch[]) => void;
}

/** Returns the markers in drawing order: the device, the branches, and the selected branch. */
export function useMapMarkers({
  branches,
  zoom,
  selectedId,
  position,
  onPress,
}: MapMarkerOptions): MapMarker[] {
  const {t} = useTranslation();
  const clusters = [
    ...clusterItems(
      branches.filter(branch => branch.id !== selectedId),
      zoom,
    ),
    ...branches
      .filter(branch => branch.id === selectedId)
      .map(branch => [branch]),
  ];
  const pins = clusters.map((cluster): MapMarker => {
    const [first] = cluster;
    const count = cluster.length;
    return {
      id: `branch:${first.id}`,
      position: first,
      anchor: 'bottom',
      label:
        count > 1
          ? t('branches.map.cluster', {count})
          : t('branches.map.pin', {name: first.name}),
      onPress: onPress && (() => onPress(cluster)),
      content: <BranchPin count={count} isSelected={first.id === selectedId} />,
    };
  });
  if (!position) {
    return pins;
  }
  const label = t('branches.map.yourLocation');
  return [
    {id: 'device', position, anchor: 'center', label, content: <PositionDot />},
    ...pins,
  ];
}
