import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {OrderStudy} from '../../api/types.generated';
import {ChipRow} from '../../components';
import {useLanguage} from '../../i18n';
import {spacing} from '../../theme';
import {getStudyName} from '../../utils/studyName';

interface StudySwitcherProps {
  studies: OrderStudy[];
  studyId: string;
  onChange: (studyId: string) => void;
}

/** Renders nothing for an order with one study. */
export function StudySwitcher({
  studies,
  studyId,
  onChange,
}: StudySwitcherProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  if (studies.length === 1) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ChipRow
        label={t('results.result.studySwitcher')}
        options={studies.map(study => ({
          value: study.studyId,
          label: getStudyName(study, language),
        }))}
        value={studyId}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingTop: spacing.md, paddingHorizontal: spacing.lg},
});
