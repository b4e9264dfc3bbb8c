import {Stack} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type ValuesRoutes = {
  AnalyteHistory: {personId: string; analyteCode: string};
};

export const valuesScreens = (
  <Stack.Screen name="AnalyteHistory" component={PendingScreen} />
);
