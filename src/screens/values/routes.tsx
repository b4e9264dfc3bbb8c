import {Stack} from '../../navigation/navigators';
import {AnalyteHistoryScreen} from './AnalyteHistoryScreen';

export type ValuesRoutes = {
  AnalyteHistory: {personId: string; analyteCode: string};
};

export const valuesScreens = (
  <Stack.Screen name="AnalyteHistory" component={AnalyteHistoryScreen} />
);
