import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Modal, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles, radii, spacing} from '../theme';
import {Button, IsConfirmingContext} from './Button';
import {Text} from './Text';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | undefined>(undefined);

/** Returns a function that opens a dialog and resolves to the user's answer. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm must be called inside ConfirmProvider');
  }
  return confirm;
}

export function ConfirmProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  // Kept after the answer, so that the text stays while the dialog fades out.
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const [isVisible, setIsVisible] = useState(false);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm>(nextConfirmation => {
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setConfirmation(nextConfirmation);
    setIsVisible(true);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean) {
    setIsVisible(false);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <IsConfirmingContext value={isVisible}>{children}</IsConfirmingContext>
      {confirmation && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          aria-label={confirmation.title}
          visible={isVisible}
          onRequestClose={() => closeDialog(false)}>
          <View
            style={[
              styles.scrim,
              {paddingVertical: Math.max(top, bottom) + spacing.sm},
            ]}>
            <View style={styles.dialog}>
              <ScrollView
                persistentScrollbar
                style={styles.scroll}
                contentContainerStyle={styles.content}>
                <Text role="heading" variant="heading">
                  {confirmation.title}
                </Text>
                {confirmation.message ? (
                  <Text color="textSecondary">{confirmation.message}</Text>
                ) : null}
              </ScrollView>
              <View style={styles.actions}>
                <Button
                  variant={confirmation.destructive ? 'destructive' : 'primary'}
                  label={confirmation.confirmLabel}
                  onPress={() => closeDialog(true)}
                />
                <Button
                  variant="text"
                  label={confirmation.cancelLabel ?? t('common.cancel')}
                  onPress={() => closeDialog(false)}
                />
              </View>
            </View>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = createStyles(({colors}) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 342,
    maxHeight: '100%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // Long text scrolls, so that both answers stay on screen.
  scroll: {flexGrow: 0, marginTop: spacing.xl},
  content: {gap: spacing.sm, paddingHorizontal: spacing.xl},
  actions: {gap: spacing.xs, padding: spacing.xl, paddingBottom: spacing.md},
}));
