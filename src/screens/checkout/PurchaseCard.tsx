import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Purchase} from '../../api/types.generated';
import {Card, Column, Divider, Icon, Row, Text} from '../../components';
import {useLanguage} from '../../i18n';
import {useIsLargeText} from '../../theme';
import {formatMoney} from '../../utils/money';
import {countUnits, getPurchaseState} from '../../utils/purchases';
import {getStudyName} from '../../utils/studyName';
import {formatFolio, getFirstName, joinDetails} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';
import {PurchaseBadge} from './PurchaseBadge';

export const PurchaseCard = memo(({purchase}: {purchase: Purchase}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useDateFormat();
  const isLargeText = useIsLargeText();
  const {id, items, createdAt, expiresAt} = purchase;
  const name = getStudyName(items[0], useLanguage());
  const otherStudyCount = new Set(items.map(item => item.studyId)).size - 1;
  const firstNames = new Set(items.map(item => getFirstName(item.personName)));
  const state = getPurchaseState(purchase, Date.now());
  const {remaining, total} = countUnits(purchase);

  return (
    <Card onPress={() => navigation.navigate('Voucher', {purchaseId: id})}>
      <Row align="flex-start" stackOnLargeText>
        <Column fill gap="xs">
          <Text variant="bodyStrong">
            {otherStudyCount > 0
              ? t('studies.nameAndMore', {name, count: otherStudyCount})
              : name}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              [...firstNames].join(', '),
              formatDate(createdAt, 'date'),
            )}
          </Text>
          <Row wrap gap="sm">
            <PurchaseBadge state={state} />
            <Text variant="caption">{formatFolio(purchase.folio)}</Text>
          </Row>
        </Column>
        <Text weight="bold">{formatMoney(purchase.totalMXN)}</Text>
      </Row>
      {state === 'paid' && expiresAt && (
        <>
          <Divider />
          <Row>
            {!isLargeText && <Icon name="qr-code-outline" />}
            <Column fill>
              <Text variant="label" color="primaryText">
                {t('checkout.remaining', {count: remaining, total})}
              </Text>
              <Text variant="caption">
                {t('checkout.purchases.validUntil', {
                  date: formatDate(expiresAt, 'date'),
                })}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </Row>
        </>
      )}
    </Card>
  );
});
