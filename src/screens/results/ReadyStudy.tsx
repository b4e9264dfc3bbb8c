import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Order, OrderStudy} from '../../api/types.generated';
import type {useTemporaryFile} from '../../api/useTemporaryFile';
import {PdfViewer, SegmentedControl} from '../../components';
import {useLanguage} from '../../i18n';
import {spacing} from '../../theme';
import {getStudyName} from '../../utils/studyName';
import {ResultValues} from '../values/ResultValues';
import {ReportNotices} from './ReportNotices';
import {StudyDetails} from './StudyDetails';

const TABS = ['report', 'values'] as const;

interface ReadyStudyProps {
  order: Order;
  study: OrderStudy;
  download: ReturnType<typeof useTemporaryFile>;
}

/** A validated study: its PDF and, when the lab sent some, its values. */
export function ReadyStudy({order, study, download}: ReadyStudyProps) {
  const {t} = useTranslation();
  const name = getStudyName(study, useLanguage());
  const [tab, setTab] = useState<(typeof TABS)[number]>('report');
  const hasValues = study.values.length > 0;

  return (
    <>
      {hasValues && (
        <View style={styles.tabs}>
          <SegmentedControl
            options={TABS.map(value => ({
              value,
              label: t(`results.result.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {hasValues && tab === 'values' ? (
        <ResultValues
          order={order}
          study={study}
          header={<StudyDetails order={order} study={study} />}
        />
      ) : (
        <>
          <ReportNotices order={order} study={study} />
          <PdfViewer
            download={download}
            accessibilityLabel={t('results.result.reportLabel', {name})}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingTop: spacing.md, paddingHorizontal: spacing.lg},
});
