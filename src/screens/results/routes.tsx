import {Stack, Tab} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type ResultsRoutes = {
  QuickResults: undefined;
  LinkOrder: undefined;
  OrderDetail: {orderId: string};
  ResultDetail: {orderId: string; studyId?: string};
};

export const resultsTab = (
  <Tab.Screen name="Results" component={PendingScreen} />
);

export const resultsScreens = (
  <>
    <Stack.Screen name="QuickResults" component={PendingScreen} />
    <Stack.Screen name="LinkOrder" component={PendingScreen} />
    <Stack.Screen name="OrderDetail" component={PendingScreen} />
    <Stack.Screen name="ResultDetail" component={PendingScreen} />
  </>
);
