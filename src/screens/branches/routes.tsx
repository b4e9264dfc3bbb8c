import {Stack, Tab} from '../../navigation/navigators';
import {BranchDetailScreen} from './BranchDetailScreen';
import {BranchesScreen} from './BranchesScreen';

export type BranchesRoutes = {
  BranchDetail: {branchId: string};
};

export const branchesTab = (
  <Tab.Screen name="Branches" component={BranchesScreen} />
);

export const branchesScreens = (
  <Stack.Screen name="BranchDetail" component={BranchDetailScreen} />
);
