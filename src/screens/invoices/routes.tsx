import {Stack} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type InvoicesRoutes = {
  Invoices: undefined;
  InvoiceDetail: {invoiceId: string};
};

export const invoicesScreens = (
  <>
    <Stack.Screen name="Invoices" component={PendingScreen} />
    <Stack.Screen name="InvoiceDetail" component={PendingScreen} />
  </>
);
