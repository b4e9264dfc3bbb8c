import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Study} from '../../api/types.generated';
import {Card, Icon, Text, type IconName} from '../../components';
import {spacing, useIsLargeText} from '../../theme';
import {CATEGORY_ICONS} from './studyIcons';

export function StudyFacts({study}: {study: Study}) {
  const {t} = useTranslation();
  const isStacked = useIsLargeText();
  const {category, fastingHours, turnaroundDays} = study;
  const takesSample = category === 'blood' || category === 'urine';
  const facts = (
    <>
      {study.sampleType !== '' && (
        <Fact
          icon={CATEGORY_ICONS[category]}
          label={t(
            takesSample ? 'studies.detail.sample' : 'studies.detail.method',
          )}
          value={study.sampleType}
        />
      )}
      <Fact
        icon="time-outline"
        label={t('studies.detail.fasting')}
        value={
          fastingHours
            ? t('studies.detail.hours', {count: fastingHours})
            : t('studies.detail.notRequired')
        }
      />
      <Fact
        icon="document-text-outline"
        label={t('studies.detail.turnaround')}
        value={
          turnaroundDays
            ? t('studies.detail.days', {count: turnaroundDays})
            : t('studies.detail.sameDay')
        }
      />
    </>
  );
  return isStacked ? (
    <Card>{facts}</Card>
  ) : (
    <View style={styles.row}>{facts}</View>
  );
}

interface FactProps {
  icon: IconName;
  label: string;
  value: string;
}

function Fact({icon, label, value}: FactProps) {
  const isStacked = useIsLargeText();
  const texts = (
    <View accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
  return isStacked ? (
    texts
  ) : (
    <Card style={styles.fact}>
      <Icon name={icon} />
      {texts}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A card whose value is long takes more than its third, and wraps to the next line if it must.
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  fact: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
