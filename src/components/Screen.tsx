import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import {createStyles, spacing, useTheme, type ColorName} from '../theme';
import {ScrollToViewContext, useScrollToView} from './ScrollTarget';
import {useBottomInset} from './useBottomInset';
import {useRefreshControl} from './useRefreshControl';

/** Whether the enclosing `Screen` already scrolls and pads its content. */
export const IsScrollingScreenContext = createContext(false);

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The main action, pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** When false, `children` fill the screen with no padding: a list, a viewer. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  /** With a value, the footer shares this colour and has no divider. */
  background?: ColorName;
}

export function Screen({
  header,
  footer,
  scroll = true,
  onRefresh,
  background,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const {scrollRef, contentRef, scrollToView} = useScrollToView();
  const [footerHeight, setFooterHeight] = useState(0);
  const backgroundColor = colors[background ?? 'background'];

  return (
    <View style={[styles.fill, {backgroundColor}]}>
      {header}
      <IsScrollingScreenContext value={scroll}>
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + spacing.lg}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.grow}>
            <View
              ref={contentRef}
              collapsable={false}
              style={[
                styles.content,
                !footer && {paddingBottom: bottomInset + spacing.lg},
              ]}>
              <ScrollToViewContext value={scrollToView}>
                {children}
              </ScrollToViewContext>
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </IsScrollingScreenContext>
      {footer ? (
        <KeyboardStickyView
          offset={{opened: Math.max(bottomInset - spacing.md, 0)}}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              background ? {backgroundColor} : styles.footerSurface,
              {paddingBottom: Math.max(bottomInset, spacing.md)},
            ]}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  footerSurface: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
