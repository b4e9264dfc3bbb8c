import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, Column, Logo, Text} from '../../components';
import {useAppDispatch} from '../../store/hooks';
import {signedOut} from '../../store/sessionActions';
import {createStyles, spacing} from '../../theme';

interface LockScreenProps {
  /** When false, only the logo shows. */
  isLocked: boolean;
  onUnlock(): Promise<void>;
}

export function LockScreen({isLocked, onUnlock}: LockScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const dispatch = useAppDispatch();

  const requestUnlock = useEffectEvent(onUnlock);
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      requestUnlock();
    }
  }, [isLocked]);

  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        {paddingTop: top + spacing.xl, paddingBottom: bottom + spacing.md},
      ]}>
      <View style={styles.message}>
        <Logo size={88} />
        {isLocked && (
          <>
            <Text
              role="heading"
              variant="title"
              color="onHeader"
              align="center">
              {t('auth.lock.title')}
            </Text>
            <Text color="onHeader" align="center">
              {t('auth.lock.message')}
            </Text>
          </>
        )}
      </View>
      {isLocked && (
        <Column gap="sm">
          <Button
            variant="onHeader"
            icon="finger-print"
            label={t('auth.lock.unlock')}
            onPress={onUnlock}
          />
          <Button
            variant="onHeaderText"
            label={t('auth.lock.signOut')}
            onPress={() => dispatch(signedOut('requested'))}
          />
        </Column>
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.header},
  content: {flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.xl},
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
}));
