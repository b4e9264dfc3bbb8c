import {Stack, Tab} from '../../navigation/navigators';
import {LinkOrderScreen} from './LinkOrderScreen';
import {OrderDetailScreen} from './OrderDetailScreen';
import {QuickResultsScreen} from './QuickResultsScreen';
import {ResultDetailScreen} from './ResultDetailScreen';
import {ResultsScreen} from './ResultsScreen';
import {SaveOrderScreen} from './SaveOrderScreen';

export type ResultsRoutes = {
  QuickResults: undefined;
  LinkOrder: undefined;
  SaveOrder: {orderId: string};
  OrderDetail: {orderId: string};
  ResultDetail: {orderId: string; studyId?: string};
};

export const resultsTab = (
  <Tab.Screen name="Results" component={ResultsScreen} />
);

export const resultsScreens = (
  <>
    <Stack.Screen name="QuickResults" component={QuickResultsScreen} />
    <Stack.Screen name="LinkOrder" component={LinkOrderScreen} />
    <Stack.Screen name="SaveOrder" component={SaveOrderScreen} />
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="ResultDetail" component={ResultDetailScreen} />
  </>
);
