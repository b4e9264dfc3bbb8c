import {Stack, Tab} from '../../navigation/navigators';
import {StudiesScreen} from './StudiesScreen';
import {StudyDetailScreen} from './StudyDetailScreen';

export type StudiesRoutes = {
  StudyDetail: {studyId: string};
};

export const studiesTab = (
  <Tab.Screen name="Studies" component={StudiesScreen} />
);

export const studiesScreens = (
  <Stack.Screen name="StudyDetail" component={StudyDetailScreen} />
);
