import type {Invoice} from '../../api/types.generated';
import {Stack} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type InvoicesRoutes = {
  Invoices: undefined;
  InvoiceDetail: {invoice: Invoice};
};

export const invoicesScreens = (
  <>
    <Stack.Screen name="Invoices" component={PendingScreen} />
    <Stack.Screen name="InvoiceDetail" component={PendingScreen} />
  </>
);
