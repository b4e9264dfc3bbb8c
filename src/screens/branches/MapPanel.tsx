import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import type {Branch} from '../../api/types.generated';
import {IconButton, Text} from '../../components';
import {
  clampCamera,
  clusterItems,
  fitCamera,
} from '../../components/map/camera';
import {findMaxZoom, MIN_ZOOM} from '../../components/map/tiles';
import {useServices} from '../../context/ServicesContext';
import type {MapCamera, MapSize} from '../../services/branchMap';
import type {Coordinates} from '../../services/location';
import {createStyles, radii, spacing} from '../../theme';
import {useMapMarkers} from './useMapMarkers';

interface MapContentProps {
  branches: readonly Branch[];
  /** The points to show, at least one. The camera moves whenever this array changes. */
  focus: Coordinates[];
  selectedId?: string;
  position?: Coordinates;
  /** Without it the map is a still picture. */
  onSelect?: (branchId: string) => void;
}

export function MapPanel({
  style,
  ...props
}: MapContentProps & {style: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState<MapSize>();
  return (
    <View
      role="group"
      aria-label={t('branches.map.label')}
      style={[styles.panel, style]}
      onLayout={({nativeEvent: {layout}}) =>
        // A hidden tab measures zero.
        layout.width > 0 &&
        setSize({width: layout.width, height: layout.height})
      }>
      {size && <MapContent {...props} size={size} />}
      <Text variant="caption" maxFontSizeMultiplier={1} style={styles.credits}>
        {t('branches.map.credits')}
      </Text>
    </View>
  );
}

function MapContent({
  branches,
  focus,
  selectedId,
  position,
  onSelect,
  size,
}: MapContentProps & {size: MapSize}) {
  const {t} = useTranslation();
  const {BranchMap} = useServices();
  const styles = useStyles();
  const fittedCamera = useMemo(() => fitCamera(focus, size), [focus, size]);
  const [move, setMove] = useState<{focus: Coordinates[]; camera: MapCamera}>();
  const camera = move?.focus === focus ? move.camera : fittedCamera;
  const moveCamera = (next: MapCamera) =>
    setMove({focus, camera: clampCamera(next)});
  const changeZoom = (step: number) =>
    moveCamera({...camera, zoom: camera.zoom + step});

  function openCluster(cluster: Branch[]) {
    const closerCamera = fitCamera(cluster, size);
    if (clusterItems(cluster, closerCamera.zoom).length > 1) {
      moveCamera(closerCamera);
    } else {
      // Selecting takes a branch out of a cluster that no zoom separates.
      onSelect?.(cluster[0].id);
    }
  }

  const markers = useMapMarkers({
    branches,
    selectedId,
    position,
    zoom: camera.zoom,
    onPress: onSelect && openCluster,
  });

  return (
    <>
      <BranchMap
        camera={camera}
        size={size}
        markers={markers}
        onCameraChange={onSelect && moveCamera}
      />
      {onSelect && (
        <View style={styles.controls}>
          <IconButton
            icon="add"
            label={t('branches.map.zoomIn')}
            disabled={camera.zoom >= findMaxZoom(camera)}
            onPress={() => changeZoom(1)}
          />
          <IconButton
            icon="remove"
            label={t('branches.map.zoomOut')}
            disabled={camera.zoom <= MIN_ZOOM}
            onPress={() => changeZoom(-1)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.mapWater,
  },
  controls: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  credits: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderTopLeftRadius: radii.slot,
    fontSize: 10,
    backgroundColor: colors.surface,
  },
}));
