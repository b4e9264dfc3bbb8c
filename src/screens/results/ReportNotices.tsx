import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import type {Order, OrderStudy} from '../../api/types.generated';
import {Notice} from '../../components';
import {createStyles, spacing, useIsLargeText} from '../../theme';
import {countBySeverity} from '../values/valueRules';
import {hasStudyDetails, StudyDetails} from './StudyDetails';
import {useCallBranch} from './useCallBranch';

/** The area above a study's PDF: the warning about a critical value, and the study's details. */
export function ReportNotices({
  order,
  study,
}: {
  order: Order;
  study: OrderStudy;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const callBranch = useCallBranch(order);
  const isCritical = countBySeverity(study.values).critical > 0;
  if (!isCritical && !hasStudyDetails(study)) {
    return <View style={styles.spacer} />;
  }
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.scroll, isLargeText && styles.divided]}
      contentContainerStyle={styles.content}>
      {isCritical && (
        <Notice
          tone="error"
          icon="warning"
          title={t('results.result.criticalTitle')}
          action={{label: t('common.callBranch'), onPress: callBranch}}
        />
      )}
      <StudyDetails order={order} study={study} />
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  spacer: {height: spacing.md},
  // With large text the notices scroll, so that the PDF keeps part of the screen.
  scroll: {flexGrow: 0, flexShrink: 0, maxHeight: '55%'},
  divided: {borderBottomWidth: 1, borderBottomColor: colors.border},
  content: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
