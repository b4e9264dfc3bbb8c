import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Study} from '../../../api/types.generated';
import {Card, Checkbox} from '../../../components';
import {spacing} from '../../../theme';
import {formatMoney} from '../../../utils/money';
import {joinDetails} from '../../../utils/text';

interface StudyOptionProps {
  study: Study;
  isPaid: boolean;
  isSelected: boolean;
  onToggle: (studyId: string, isSelected: boolean) => void;
}

export const StudyOption = memo(function StudyOptionContent({
  study,
  isPaid,
  isSelected,
  onToggle,
}: StudyOptionProps) {
  const {t} = useTranslation();
  return (
    <Card style={styles.option}>
      <Checkbox
        label={study.name}
        description={joinDetails(
          isPaid ? t('appointments.studies.paid') : formatMoney(study.priceMXN),
          study.fastingHours
            ? t('studies.fastingBadge', {count: study.fastingHours})
            : t('studies.noFasting'),
        )}
        checked={isSelected}
        onChange={checked => onToggle(study.id, checked)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({option: {paddingVertical: spacing.xs}});
