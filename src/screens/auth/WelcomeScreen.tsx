import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, Notice} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {welcomeDismissed} from '../../store/preferencesSlice';
import {selectSignOutReason} from '../../store/sessionSlice';
import {createStyles, spacing, useIsLargeText} from '../../theme';
import {CertificationsLink} from './CertificationsLink';
import {WelcomeHero} from './WelcomeHero';

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  // With large text the link goes last, or it would push the buttons off the screen.
  const isLargeText = useIsLargeText();
  const [isScrolled, setIsScrolled] = useState(false);
  const dispatch = useAppDispatch();
  const signOutReason = useAppSelector(selectSignOutReason);

  function startBrowsing() {
    dispatch(welcomeDismissed());
    navigation.reset({routes: [{name: 'Home'}]});
  }

  return (
    <View style={styles.screen}>
      <ScrollView
        bounces={false}
        scrollEventThrottle={100}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View
          style={[
            styles.actions,
            {paddingBottom: Math.max(bottom, spacing.md)},
          ]}>
          {!isLargeText && <CertificationsLink />}
          {signOutReason && signOutReason !== 'requested' && (
            <Notice
              tone={signOutReason === 'expired' ? 'warning' : 'success'}
              message={t(`auth.welcome.signOutReasons.${signOutReason}`)}
            />
          )}
          <Button
            label={t('common.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            variant="secondary"
            icon="receipt-outline"
            label={t('auth.welcome.quickResults')}
            onPress={() => navigation.navigate('QuickResults')}
          />
          <Button
            variant="text"
            label={t('auth.welcome.browse')}
            onPress={startBrowsing}
          />
          {isLargeText && <CertificationsLink />}
        </View>
      </ScrollView>
      {isScrolled && (
        <View style={[styles.statusBarBackground, {height: top}]} />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.surface},
  // The status bar's white text would vanish over the buttons.
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.header,
  },
  content: {flexGrow: 1},
  actions: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
}));
