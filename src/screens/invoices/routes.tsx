import type {Invoice} from '../../api/types.generated';
import {Stack} from '../../navigation/navigators';
import {InvoiceDetailScreen} from './InvoiceDetailScreen';
import {InvoicesScreen} from './InvoicesScreen';

export type InvoicesRoutes = {
  Invoices: undefined;
  InvoiceDetail: {invoice: Invoice};
};

export const invoicesScreens = (
  <>
    <Stack.Screen name="Invoices" component={InvoicesScreen} />
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
  </>
);
