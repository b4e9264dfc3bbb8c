import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTemporaryFile} from '../../api/useTemporaryFile';
import {
  FileActions,
  Header,
  PdfViewer,
  Screen,
  SegmentedControl,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {formatMoney} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';
import {InvoiceXml} from './InvoiceXml';

const FORMATS = [
  {value: 'pdf', label: 'PDF'},
  {value: 'xml', label: 'XML'},
] as const;

export function InvoiceDetailScreen({route}: ScreenProps<'InvoiceDetail'>) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const {invoice} = route.params;
  const [format, setFormat] = useState<'pdf' | 'xml'>('pdf');
  const title = t('invoices.invoice', {folio: invoice.folio});
  // The files are Spanish tax documents in any language.
  const fileName = `Factura-${invoice.folio}`;
  const downloads = {
    pdf: useTemporaryFile(invoice.pdfKey, fileName),
    xml: useTemporaryFile(invoice.xmlKey, fileName),
  };

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={title}
          subtitle={joinDetails(
            formatDate(invoice.issuedAt, 'date'),
            formatMoney(invoice.totalMXN),
          )}
        />
      }
      footer={<FileActions file={downloads[format].file} />}>
      <View style={[styles.formats, format === 'pdf' && styles.abovePdf]}>
        <SegmentedControl
          options={FORMATS}
          value={format}
          onChange={setFormat}
        />
      </View>
      {format === 'pdf' ? (
        <PdfViewer download={downloads.pdf} accessibilityLabel={title} />
      ) : (
        <InvoiceXml invoice={invoice} download={downloads.xml} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  formats: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
  abovePdf: {paddingBottom: spacing.md},
});
