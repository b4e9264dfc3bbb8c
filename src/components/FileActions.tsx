import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {useServices} from '../context/ServicesContext';
import type {LocalFile} from '../services/files';
import {Button, ButtonRow} from './Button';
import {showToast} from './Toast';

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
    <ButtonRow>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('common.download')}
        disabled={!file}
        onPress={() => file && saveFile(file)}
      />
      <Button
        icon="share-outline"
        label={t('common.share')}
        disabled={!file}
        onPress={() => file && shareFile(file)}
      />
    </ButtonRow>
  );
}
