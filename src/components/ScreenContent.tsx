import {useContext, type PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {IsScrollingScreenContext} from './Screen';

/** Scrolls and pads `children`, unless an enclosing `Screen` or `List` does. */
export function ScreenContent({children}: PropsWithChildren) {
  if (useContext(IsScrollingScreenContext)) {
    return <View style={styles.content}>{children}</View>;
  }
  return (
    <IsScrollingScreenContext value={true}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.padded]}>
        {children}
      </ScrollView>
    </IsScrollingScreenContext>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md},
  padded: {padding: spacing.lg},
});
