import {TileMap} from '../../src/components/map/TileMap';
import type {BranchMapProps} from '../../src/services/branchMap';

/** The preview server publishes `src/assets/bundled` at its root. */
export function FakeBranchMap(props: BranchMapProps) {
  return <TileMap {...props} tilesUri="/map-tiles" />;
}
