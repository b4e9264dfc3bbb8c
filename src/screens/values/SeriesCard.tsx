import {useTranslation} from 'react-i18next';

import type {AnalytePoint} from '../../api/types.generated';
import {Card, Column, Row, Text} from '../../components';
import {useIsLargeText} from '../../theme';
import {useDateFormat} from '../../utils/useDateFormat';
import {listPlottablePoints} from './chartLayout';
import {FlagBadge} from './FlagBadge';
import {HistoryChart} from './HistoryChart';
import {ValueFigure} from './ValueFigure';
import {appendUnit, getDifference} from './valueRules';

interface SeriesCardProps {
  /** Newest first, all in one unit. */
  points: AnalytePoint[];
  /** Introduces the latest value. */
  caption: string;
}

/** The latest value of a series, how it changed, and its chart. */
export function SeriesCard({points, caption}: SeriesCardProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const [latest, previous] = points;
  const plottablePoints = listPlottablePoints(points);
  const [newest, ...olderPoints] = plottablePoints;
  const oldest = olderPoints.pop();
  if (!latest) {
    return null;
  }
  const {referenceRange} = latest.value;

  return (
    <Card>
      <Column gap={isLargeText ? 'xs' : undefined}>
        <Row gap="sm">
          <Column fill>
            <Text variant="secondary">{caption}</Text>
          </Column>
          {!isLargeText && <FlagBadge value={latest.value} />}
        </Row>
        <ValueFigure value={latest.value} variant="display" />
        {isLargeText && (
          <Row>
            <FlagBadge value={latest.value} />
          </Row>
        )}
        {previous && <Change latest={latest} previous={previous} />}
        {referenceRange ? (
          <Text variant="secondary">
            {t('values.reference', {range: referenceRange})}
          </Text>
        ) : null}
      </Column>
      {newest && oldest && (
        <HistoryChart
          points={plottablePoints}
          newest={newest}
          oldest={oldest}
        />
      )}
      {oldest && plottablePoints.length < points.length && (
        <Text variant="caption">{t('values.history.omitted')}</Text>
      )}
      {!previous && newest && (
        <Text variant="secondary">{t('values.history.firstValue')}</Text>
      )}
    </Card>
  );
}

function Change({
  latest,
  previous,
}: Record<'latest' | 'previous', AnalytePoint>) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const difference = getDifference(latest.value, previous.value);
  if (difference === undefined) {
    return null;
  }
  const direction = difference > 0 ? 'more' : 'less';
  return (
    <Text variant="secondary">
      {t(`values.history.${difference === 0 ? 'same' : direction}`, {
        amount: appendUnit(String(Math.abs(difference)), latest.value.unit),
        date: formatDate(previous.date, 'date', previous.timeZone),
      })}
    </Text>
  );
}
