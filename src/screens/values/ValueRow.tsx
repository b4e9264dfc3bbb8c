import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ResultValue} from '../../api/types.generated';
import {Column, Icon, Row, Text, Touchable} from '../../components';
import {spacing, useIsLargeText} from '../../theme';
import {describeValue} from './describeValue';
import {FlagBadge} from './FlagBadge';
import {RangeBar} from './RangeBar';
import {layOutRangeBar} from './rangeBarLayout';
import {ValueFigure} from './ValueFigure';
import {getSeverity} from './valueRules';

interface ValueRowProps {
  value: ResultValue;
  onOpenHistory?: () => void;
}

export function ValueRow({value, onOpenHistory}: ValueRowProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const barLayout = layOutRangeBar(value);
  const label = describeValue(t, value.name, value);
  const content = (
    <>
      <Row gap="sm" align={isLargeText ? 'center' : 'flex-start'}>
        <Column fill>
          <Text variant="bodyStrong">{value.name}</Text>
        </Column>
        <Row gap="sm">
          {!isLargeText && <FlagBadge value={value} />}
          {onOpenHistory && (
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          )}
        </Row>
      </Row>
      <ValueFigure value={value} variant="figure" />
      {isLargeText && (
        <Row>
          <FlagBadge value={value} />
        </Row>
      )}
      {barLayout && (
        <RangeBar
          layout={barLayout}
          severity={getSeverity(value)}
          hasLabels={!isLargeText}
        />
      )}
      {value.referenceRange && (!barLayout || isLargeText) ? (
        <Text variant="secondary">
          {t('values.reference', {range: value.referenceRange})}
        </Text>
      ) : null}
    </>
  );

  return onOpenHistory ? (
    <Touchable
      aria-label={label}
      accessibilityHint={t('values.historyHint')}
      onPress={onOpenHistory}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingVertical: 14},
});
