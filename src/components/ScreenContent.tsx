import {useContext, type PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {IsScrollingScreenContext} from './Screen';
import {useBottomInset} from './useBottomInset';

/** Scrolls and pads `children`, unless an enclosing `Screen` or `List` does. */
export function ScreenContent({children}: PropsWithChildren) {
  const paddingBottom = useBottomInset() + spacing.lg;
  if (useContext(IsScrollingScreenContext)) {
    return <View style={styles.content}>{children}</View>;
  }
  return (
    <IsScrollingScreenContext value={true}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          styles.padded,
          {paddingBottom},
        ]}>
        {children}
      </ScrollView>
    </IsScrollingScreenContext>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md},
  padded: {padding: spacing.lg},
});
