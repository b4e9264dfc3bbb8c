import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles, radii, spacing} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface BottomSheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose: () => void;
}

export function BottomSheet({
  visible,
  title,
  onClose,
  children,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, {minHeight: top + spacing.lg}]}
        />
        <View onAccessibilityEscape={onClose} style={styles.sheet}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: bottom + spacing.lg},
            ]}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  backdrop: {flex: 1},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: {flex: 1},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
}));
