import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order, OrderStudy, ResultValue} from '../../api/types.generated';
import {
  Button,
  Column,
  ListGroup,
  Notice,
  ScreenContent,
  Text,
} from '../../components';
import {getFirstName, joinDetails} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';
import {useCallBranch} from '../results/useCallBranch';
import {ValueRow} from './ValueRow';
import {countBySeverity, sortBySeverity} from './valueRules';

interface ResultValuesProps {
  order: Order;
  study: OrderStudy;
  /** Scrolls with the values, below a critical notice. */
  header: ReactNode;
}

/** A study's values. A guest's order has no `forPersonId`, and so no history. */
export function ResultValues({order, study, header}: ResultValuesProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useDateFormat();
  const {forPersonId: personId} = order;
  const criticalCount = countBySeverity(study.values).critical;
  const details = joinDetails(
    getFirstName(order.personName),
    formatDate(order.date, 'date', order.timeZone),
  );

  return (
    <ScreenContent>
      {criticalCount > 0 && (
        <CriticalNotice order={order} count={criticalCount} />
      )}
      {header}
      <Summary values={study.values} details={details} />
      <ListGroup>
        {sortBySeverity(study.values).map((value, index) => (
          <ValueRow
            key={index}
            value={value}
            onOpenHistory={
              personId
                ? () =>
                    navigation.navigate('AnalyteHistory', {
                      personId,
                      analyteCode: value.analyteCode,
                    })
                : undefined
            }
          />
        ))}
      </ListGroup>
      <Text variant="caption" align="center">
        {t('values.disclaimer')}
      </Text>
    </ScreenContent>
  );
}

function Summary({values, details}: {values: ResultValue[]; details: string}) {
  const {t} = useTranslation();
  const {critical, outOfRange, inRange: inRangeCount} = countBySeverity(values);
  const flaggedCount = critical + outOfRange;
  const count = values.length;

  let title = t('values.summary.total', {count});
  if (flaggedCount > 0) {
    title = t('values.summary.outOfRange', {count, flaggedCount});
  } else if (inRangeCount > 0) {
    title = t('values.summary.inRange', {count, inRangeCount});
  }
  return (
    <Column>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="secondary">
        {flaggedCount > 0 ? t('values.summary.advice', {details}) : details}
      </Text>
    </Column>
  );
}

function CriticalNotice({order, count}: {order: Order; count: number}) {
  const {t} = useTranslation();
  const callBranch = useCallBranch(order);
  return (
    <Column gap="sm">
      <Notice
        tone="error"
        icon="warning"
        title={t('values.critical.title', {count})}
        message={t('values.critical.message')}
      />
      <Button
        variant="destructive"
        icon="call"
        label={t('values.critical.call', {branch: order.branchName})}
        onPress={callBranch}
      />
    </Column>
  );
}
