import {Image, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import {
  MARKER_SIZE,
  type BranchMapProps,
  type MapCamera,
  type MapMarker,
} from '../../services/branchMap';
import {useTheme} from '../../theme';
import {Touchable} from '../Touchable';
import {getWorldSize, projectPoint, TILE_SIZE} from './projection';
import {getTilePath, listVisibleTiles, type Tile} from './tiles';
import {useMapGestures} from './useMapGestures';

/** In points. Without it, rounding leaves hairlines between tiles. */
const TILE_OVERLAP = 1;

interface TileMapProps extends BranchMapProps {
  /** The URI of the directory that holds the `light` and `dark` tiles. */
  tilesUri: string;
}

/** Draws the bundled tiles as plain images, where no native map is available. */
export function TileMap({tilesUri, ...props}: TileMapProps) {
  const {scheme} = useTheme();
  const {liveCamera, gesture} = useMapGestures(props);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.map}>
        {listVisibleTiles(props.camera, props.size).map(tile => (
          <TileImage
            key={getTilePath(tile)}
            tile={tile}
            uri={`${tilesUri}/${scheme}/${getTilePath(tile)}`}
            camera={liveCamera}
          />
        ))}
        {props.markers.map(marker => (
          <MarkerView key={marker.id} marker={marker} camera={liveCamera} />
        ))}
      </View>
    </GestureDetector>
  );
}

interface TileImageProps {
  tile: Tile;
  uri: string;
  camera: SharedValue<MapCamera>;
}

function TileImage({tile: {zoom, x, y}, uri, camera}: TileImageProps) {
  const placement = useAnimatedStyle(() => {
    const view = camera.get();
    const worldSize = getWorldSize(view.zoom);
    const tileCount = 2 ** zoom;
    return {
      transform: [
        {translateX: ((x + 0.5) / tileCount - view.x) * worldSize},
        {translateY: ((y + 0.5) / tileCount - view.y) * worldSize},
        {scale: (worldSize / tileCount + TILE_OVERLAP) / TILE_SIZE},
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.tile, placement]}>
      <Image source={{uri}} fadeDuration={0} style={styles.image} />
    </Animated.View>
  );
}

interface MarkerViewProps {
  marker: MapMarker;
  camera: SharedValue<MapCamera>;
}

function MarkerView({marker, camera}: MarkerViewProps) {
  const {x, y} = projectPoint(marker.position);
  const offsetY = marker.anchor === 'bottom' ? -MARKER_SIZE / 2 : 0;
  const placement = useAnimatedStyle(() => {
    const view = camera.get();
    const worldSize = getWorldSize(view.zoom);
    return {
      transform: [
        {translateX: (x - view.x) * worldSize},
        {translateY: (y - view.y) * worldSize + offsetY},
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.marker, !marker.onPress && styles.inert, placement]}>
      {marker.onPress ? (
        <Touchable aria-label={marker.label} onPress={marker.onPress}>
          {marker.content}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={marker.label}>
          {marker.content}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Absolute children without offsets start centered, so transforms are relative to the camera.
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  tile: {position: 'absolute', pointerEvents: 'none'},
  image: {width: TILE_SIZE, height: TILE_SIZE},
  marker: {position: 'absolute'},
  inert: {pointerEvents: 'none'},
});
