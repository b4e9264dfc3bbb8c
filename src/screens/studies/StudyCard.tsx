import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Study} from '../../api/types.generated';
import {Card, Column, IconTile, Row, Text} from '../../components';
import {spacing, useIsLargeText} from '../../theme';
import {formatMoney} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import {StudyBadges} from './StudyBadges';
import {CATEGORY_ICONS} from './studyIcons';

interface StudyCardProps {
  study: Study;
  /** Keep its identity stable, or every keystroke of a search renders every card. */
  onPress: (studyId: string) => void;
}

export const StudyCard = memo(function StudyCardContent({
  study,
  onPress,
}: StudyCardProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const includedCount = study.includedStudyIds?.length ?? 0;
  const details = joinDetails(
    includedCount > 0 && t('studies.studyCount', {count: includedCount}),
    study.turnaroundDays === 0
      ? t('studies.resultsSameDay')
      : t('studies.resultsInDays', {count: study.turnaroundDays}),
  );
  return (
    <Card onPress={() => onPress(study.id)} style={styles.card}>
      {!isLargeText && <IconTile icon={CATEGORY_ICONS[study.category]} />}
      <Column style={styles.texts}>
        <Row stackOnLargeText align="flex-start" gap="sm">
          <Column fill>
            <Text variant="bodyStrong">{study.name}</Text>
          </Column>
          <Text weight="bold">{formatMoney(study.priceMXN)}</Text>
        </Row>
        <Text variant="secondary" style={styles.details}>
          {details}
        </Text>
        <StudyBadges study={study} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', paddingVertical: 14},
  texts: {flex: 1},
  details: {marginBottom: spacing.sm - 2},
});
