import {useEffect} from 'react';

import type {SignInResult} from '../../src/api/types.generated';
import {i18n} from '../../src/i18n';
import {navigationRef} from '../../src/navigation/navigationRef';
import type {AppDispatch} from '../../src/store/createStore';
import {useAppDispatch} from '../../src/store/hooks';
import {welcomeDismissed} from '../../src/store/preferencesSlice';
import {signedIn} from '../../src/store/sessionActions';
import type {FakeServices} from '../fakes';
import {fontScale} from './display';
import type {PreviewProps} from './SystemOverlays';

function createBridge(services: FakeServices, dispatch: AppDispatch) {
  return {
    services,
    dispatch,
    fontScale,
    i18n,
    navigation: navigationRef,

    /** Skips Welcome and the sign-in screens: as `session`'s patient, or as a visitor. */
    async enterApp(session?: SignInResult) {
      if (session) {
        await dispatch((_dispatch, _getState, {apiClient}) =>
          apiClient.startSession(session),
        );
      }
      dispatch(session ? signedIn(session.patient) : welcomeDismissed());
      const name =
        session?.patient.hasProfile === false ? 'ProfileSetup' : 'Home';
      navigationRef.resetRoot({routes: [{name}]});
    },
  };
}

declare global {
  interface Window {
    aclara: ReturnType<typeof createBridge>;
  }
}

/** Exposes the fakes and the navigator to Playwright as `window.aclara`. */
export function AutomationBridge({services}: PreviewProps) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    window.aclara = createBridge(services, dispatch);
  }, [services, dispatch]);
  return null;
}
