import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak `message` whenever it appears or changes. */
export function useAnnouncement(message: string | undefined) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    // Other tabs and the screens lower in the stack stay mounted.
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
