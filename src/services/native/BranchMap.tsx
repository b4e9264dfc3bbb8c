import {TileMap} from '../../components/map/TileMap';
import type {BranchMapProps} from '../branchMap';

/** Android's map, since react-native-maps needs a Google Maps key there. iOS uses `BranchMap.ios.tsx`. */
export function BranchMap(props: BranchMapProps) {
  return <TileMap {...props} tilesUri="asset:/map-tiles" />;
}
