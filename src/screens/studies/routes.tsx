import {Stack, Tab} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type StudiesRoutes = {
  StudyDetail: {studyId: string};
};

export const studiesTab = (
  <Tab.Screen name="Studies" component={PendingScreen} />
);

export const studiesScreens = (
  <Stack.Screen name="StudyDetail" component={PendingScreen} />
);
