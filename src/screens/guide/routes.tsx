import {Stack} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type GuideRoutes = {
  Guide: undefined;
  Article: {articleId: string};
  Certifications: undefined;
};

export const guideScreens = (
  <>
    <Stack.Screen name="Guide" component={PendingScreen} />
    <Stack.Screen name="Article" component={PendingScreen} />
    <Stack.Screen name="Certifications" component={PendingScreen} />
  </>
);
