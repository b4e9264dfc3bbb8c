import {Stack} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type ImagesRoutes = {
  ImageViewer: {orderId: string; studyId: string};
};

export const imagesScreens = (
  <Stack.Screen name="ImageViewer" component={PendingScreen} />
);
