import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type Ref,
} from 'react';
import {Keyboard, View} from 'react-native';

/** Scrolls the enclosing `Screen` to one of its views. */
export const ScrollToViewContext = createContext((_view: View) => {});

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
