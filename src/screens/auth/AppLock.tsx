import type {PropsWithChildren} from 'react';
import {BackHandler, Modal, Platform, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

import {useAppSelector} from '../../store/hooks';
import {selectIsBiometricLockEnabled} from '../../store/preferencesSlice';
import {LockScreen} from './LockScreen';
import {useLockState} from './useLockState';

/** Hides `children` behind the biometric lock. They stay mounted, so nothing typed is lost. */
export function AppLock({children}: PropsWithChildren) {
  const isEnabled = useAppSelector(selectIsBiometricLockEnabled);
  const {state, unlock} = useLockState(isEnabled);
  const isHidden = state !== 'open';
  return (
    <>
      {/* A collapsable view would re-parent the native stack whenever its style changes. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}>
        {children}
      </View>
      {isHidden && (
        <TopmostOverlay>
          <LockScreen isLocked={state === 'locked'} onUnlock={unlock} />
        </TopmostOverlay>
      )}
    </>
  );
}

/** Covers open sheets and dialogs too. iOS cannot present a modal while another one is open. */
function TopmostOverlay({children}: PropsWithChildren) {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  // An Android modal is a separate window, which appears a frame after the content.
  hidden: {opacity: 0},
});
