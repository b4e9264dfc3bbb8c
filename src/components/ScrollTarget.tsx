import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type Ref,
} from 'react';
import {Keyboard, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';

import {spacing} from '../theme';

/** Scrolls the enclosing `Screen` to one of its views. */
export const ScrollToViewContext = createContext((_view: View) => {});

/** Returns the value of `ScrollToViewContext`, and the refs of the scroll view and its content. */
export function useScrollToView() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();
  const scrollToView = useCallback(
    (view: View) => {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({
            y: Math.max(0, y - spacing.lg),
            animated,
          }),
        );
      }
    },
    [animated],
  );
  return {scrollRef, contentRef, scrollToView};
}

interface ScrollTargetProps extends PropsWithChildren {
  ref: Ref<{focus(): void}>;
}

/**
 * Wraps a form control that takes no text focus, such as a checkbox. Given the
 * field's `ref`, react-hook-form scrolls to it when it is the first invalid one.
 */
export function ScrollTarget({ref, children}: ScrollTargetProps) {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) {
        Keyboard.dismiss();
        scrollToView(viewRef.current);
      }
    },
  }));
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
