import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ImageItem, Order, OrderStudy} from '../../api/types.generated';
import {Badge, Row, Text, useBottomInset} from '../../components';
import {createStyles, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';

interface ImageReportProps {
  order: Order;
  study: OrderStudy;
  image: ImageItem;
}

export function ImageReport({order, study, image}: ImageReportProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate} = useDateFormat();
  const paddingBottom = useBottomInset() + spacing.lg;
  // Labs often attach the report of a whole series to its first image only.
  const reportText =
    image.reportText ||
    study.imageSeries.find(item => item.reportText)?.reportText;

  return (
    <View style={[styles.sheet, {paddingBottom}]}>
      <Row wrap gap="sm" justify="space-between">
        <Text role="heading" variant="heading">
          {t('images.report')}
        </Text>
        {study.correctedAt && (
          <Badge
            label={t('images.correctedOn', {
              date: formatDate(study.correctedAt, 'date', order.timeZone),
            })}
          />
        )}
      </Row>
      <Text selectable>{reportText ?? t('images.noReport')}</Text>
      <Text variant="secondary">
        {joinDetails(
          order.personName,
          formatDate(order.date, 'date', order.timeZone),
        )}
      </Text>
      <Text variant="caption">{t('images.disclaimer')}</Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  sheet: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.lg + spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
