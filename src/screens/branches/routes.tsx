import {Stack, Tab} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type BranchesRoutes = {
  BranchDetail: {branchId: string};
};

export const branchesTab = (
  <Tab.Screen name="Branches" component={PendingScreen} />
);

export const branchesScreens = (
  <Stack.Screen name="BranchDetail" component={PendingScreen} />
);
