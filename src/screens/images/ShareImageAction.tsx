import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useErrorMessage} from '../../api/errorMessage';
import {downloadFile} from '../../api/fileTransfer';
import {HeaderAction, showToast} from '../../components';
import {useFileActions} from '../../components/FileActions';
import {useServices} from '../../context/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {sizes, useTheme} from '../../theme';

/** Shares the lab's original file, which is the only time an image is written to disk. */
export function ShareImageAction({
  fileKey,
  baseName,
}: {
  fileKey: string;
  baseName: string;
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {files} = useServices();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const {shareFile} = useFileActions();
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage() {
    setIsSharing(true);
    try {
      const file = await dispatch(downloadFile(fileKey, baseName));
      await shareFile(file);
      await files.deleteFile(file);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      setIsSharing(false);
    }
  }

  return isSharing ? (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.onHeader}
      style={styles.progress}
    />
  ) : (
    <HeaderAction
      icon="share-outline"
      label={t('images.share')}
      onPress={shareImage}
    />
  );
}

const styles = StyleSheet.create({progress: {width: sizes.touchTarget}});
