import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import type {Order, OrderStudy} from '../../api/types.generated';
import type {useTemporaryFile} from '../../api/useTemporaryFile';
import {
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  PdfViewer,
  SegmentedControl,
} from '../../components';
import {useLanguage} from '../../i18n';
import {spacing} from '../../theme';
import {getStudyName} from '../../utils/studyName';
import {ResultValues} from '../values/ResultValues';
import {countBySeverity} from '../values/valueRules';
import {StudyNotice} from './StudyNotice';
import {useCallBranch} from './useCallBranch';

const TABS = ['report', 'values'] as const;

interface ReadyStudyProps {
  order: Order;
  study: OrderStudy;
  download: ReturnType<typeof useTemporaryFile>;
}

/** A validated study: its PDF, its values when the lab sent some, and the way to its images. */
export function ReadyStudy({order, study, download}: ReadyStudyProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const callBranch = useCallBranch(order);
  const name = getStudyName(study, useLanguage());
  const [selectedTab, setSelectedTab] =
    useState<(typeof TABS)[number]>('report');
  const hasValues = study.values.length > 0;
  const tab = hasValues ? selectedTab : 'report';
  const imageCount = study.imageSeries.length;

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.controls}
        contentContainerStyle={[
          styles.controlsContent,
          tab === 'report' && styles.aboveReport,
        ]}>
        {hasValues && (
          <SegmentedControl
            options={TABS.map(value => ({
              value,
              label: t(`results.result.${value}`),
            }))}
            value={tab}
            onChange={setSelectedTab}
          />
        )}
        {tab === 'report' && countBySeverity(study.values).critical > 0 && (
          <Notice
            tone="error"
            icon="warning"
            title={t('results.result.criticalTitle')}
            action={{label: t('common.callBranch'), onPress: callBranch}}
          />
        )}
        <StudyNotice order={order} study={study} />
        {imageCount > 0 && (
          <ListGroup>
            <ListRow
              leading={<IconTile icon="images-outline" />}
              title={t('results.result.viewImages')}
              subtitle={t('results.result.imageCount', {count: imageCount})}
              onPress={() =>
                navigation.navigate('ImageViewer', {
                  orderId: order.id,
                  studyId: study.studyId,
                })
              }
            />
          </ListGroup>
        )}
      </ScrollView>
      {tab === 'report' ? (
        <PdfViewer
          download={download}
          accessibilityLabel={t('results.result.reportLabel', {name})}
        />
      ) : (
        <ResultValues order={order} study={study} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the controls scroll, so that the result keeps part of the screen.
  controls: {flexGrow: 0, flexShrink: 0, maxHeight: '65%'},
  controlsContent: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  aboveReport: {paddingBottom: spacing.md},
});
