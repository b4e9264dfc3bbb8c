import {render, screen} from '@testing-library/react-native';
import {Image, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {projectPoint} from '../../components/map/projection';
import {BranchMap} from './BranchMap';

jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {MainBundleDir: '/Aclara.app'}},
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  UrlTile: 'UrlTile',
  Marker: 'Marker',
}));

it("reads the tiles from the platform's bundle", () => {
  const camera = {...projectPoint({lat: 19.3838, lng: -99.1652}), zoom: 12};
  render(
    <GestureHandlerRootView>
      <BranchMap
        camera={camera}
        size={{width: 358, height: 220}}
        markers={[]}
      />
    </GestureHandlerRootView>,
  );

  const sources =
    Platform.OS === 'ios'
      ? screen
          .UNSAFE_getAllByProps({tileSize: 512})
          .map(
            tile => `${tile.props.urlTemplate} to ${tile.props.maximumNativeZ}`,
          )
      : screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri);
  expect(sources).toContain(
    Platform.OS === 'ios'
      ? 'file:///Aclara.app/map-tiles/light/{z}/{x}/{y}.png to 13'
      : 'asset:/map-tiles/light/12/919/1823.png',
  );
});
