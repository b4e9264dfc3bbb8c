import {Stack} from '../../navigation/navigators';
import {ImageViewerScreen} from './ImageViewerScreen';

export type ImagesRoutes = {
  ImageViewer: {orderId: string; studyId: string};
};

// The swipe that goes back would compete with swiping and panning the images.
export const imagesScreens = (
  <Stack.Screen
    name="ImageViewer"
    component={ImageViewerScreen}
    options={{animation: 'fade', gestureEnabled: false}}
  />
);
