import {Stack} from '../../navigation/navigators';
import {ArticleScreen} from './ArticleScreen';
import {CertificationsScreen} from './CertificationsScreen';
import {GuideScreen} from './GuideScreen';

export type GuideRoutes = {
  Guide: undefined;
  Article: {articleId: string};
  Certifications: undefined;
};

export const guideScreens = (
  <>
    <Stack.Screen name="Guide" component={GuideScreen} />
    <Stack.Screen name="Article" component={ArticleScreen} />
    <Stack.Screen name="Certifications" component={CertificationsScreen} />
  </>
);
