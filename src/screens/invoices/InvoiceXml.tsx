import {useTranslation} from 'react-i18next';

import type {Invoice} from '../../api/types.generated';
import type {useTemporaryFile} from '../../api/useTemporaryFile';
import {
  Card,
  Column,
  Divider,
  ErrorState,
  IconTile,
  Row,
  ScreenContent,
  Text,
} from '../../components';
import {useIsLargeText} from '../../theme';

interface InvoiceXmlProps {
  invoice: Invoice;
  download: ReturnType<typeof useTemporaryFile>;
}

/** Describes the XML file, which is meant for an accountant's software rather than for reading. */
export function InvoiceXml({invoice, download}: InvoiceXmlProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  if (download.error) {
    return <ErrorState error={download.error} onRetry={download.retry} />;
  }
  return (
    <ScreenContent>
      <Card>
        <Row align="flex-start">
          {!isLargeText && <IconTile icon="code-slash-outline" />}
          <Column fill gap="xs">
            <Text role="heading" variant="bodyStrong">
              {t('invoices.xml.title')}
            </Text>
            <Text variant="secondary">{t('invoices.xml.message')}</Text>
          </Column>
        </Row>
        <Divider />
        <Column gap="xs">
          <Text variant="caption">{t('invoices.fiscalFolio')}</Text>
          <Text selectable variant="label">
            {invoice.uuidFiscal.toUpperCase()}
          </Text>
        </Column>
      </Card>
    </ScreenContent>
  );
}
