import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';

import {useServices} from '../context/ServicesContext';
import type {LocalFile} from '../services/files';
import {Button} from './Button';
import {Row} from './Row';
import {showToast} from './Toast';

/** Keeps both buttons on one line at 320 points, which leaves the document its height. */
const MAX_FONT_SCALE = 1.4;

/** Saves or shares a downloaded file, and tells the patient how it went. */
export function useFileActions() {
  const {t} = useTranslation();
  const {files} = useServices();
  return useMemo(
    () => ({
      async saveFile(file: LocalFile) {
        try {
          await files.saveFile(file);
          const system = Platform.OS === 'ios' ? 'ios' : 'android';
          showToast(t(`results.document.saved.${system}`));
        } catch {
          showToast(t('results.document.saveFailed'), 'error');
        }
      },
      async shareFile(file: LocalFile) {
        try {
          await files.shareFile(file);
        } catch {
          showToast(t('results.document.shareFailed'), 'error');
        }
      },
    }),
    [files, t],
  );
}

/** The download and share buttons, disabled until `file` has arrived. */
export function FileActions({file}: {file: LocalFile | undefined}) {
  const {t} = useTranslation();
  const {saveFile, shareFile} = useFileActions();
  return (
    <Row>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('common.download')}
        disabled={!file}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.button}
        onPress={() => file && saveFile(file)}
      />
      <Button
        icon="share-outline"
        label={t('common.share')}
        disabled={!file}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.button}
        onPress={() => file && shareFile(file)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({button: {flex: 1}});
