import {useLayoutEffect, useRef, type Ref} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type ScaledSize,
  type TextProps,
} from 'react-native';

import {createObservable} from '../fakes/observable';

/** The system font size setting, as a multiplier. */
export const fontScale = createObservable(1);

type DimensionsListener = (event: {window: ScaledSize}) => void;

/** Makes `Dimensions` report the phone frame and `fontScale`, not the browser window. */
function emulateDimensions() {
  const measure = (): ScaledSize => ({
    width: document.body.clientWidth,
    height: document.body.clientHeight,
    scale: devicePixelRatio,
    fontScale: fontScale.getValue(),
  });
  const listeners = new Set<DimensionsListener>();
  let size = measure();

  function publishSize() {
    size = measure();
    listeners.forEach(listener => listener({window: size}));
  }
  window.addEventListener('resize', publishSize);
  fontScale.subscribe(publishSize);

  Object.assign(Dimensions, {
    get: () => size,
    addEventListener(_: 'change', listener: DimensionsListener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
    removeEventListener: (_: 'change', listener: DimensionsListener) =>
      listeners.delete(listener),
  });
}

function useScaledProps(props: TextProps): TextProps {
  const {fontScale: systemScale} = useWindowDimensions();
  if (systemScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(systemScale, props.maxFontSizeMultiplier || Infinity);
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      fontSize !== undefined && {fontSize: fontSize * scale},
      lineHeight !== undefined && {lineHeight: lineHeight * scale},
    ],
  };
}

/** Implements `adjustsFontSizeToFit` for one line of text. */
function useFittedTextRef(isEnabled: boolean | undefined) {
  const textRef = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    const element = textRef.current;
    if (isEnabled && element) {
      element.style.zoom = '';
      const {clientWidth, scrollWidth} = element;
      if (scrollWidth > clientWidth) {
        // Both widths are rounded, so the ratio keeps a margin of one pixel.
        element.style.zoom = String(clientWidth / (scrollWidth + 1));
      }
    }
  });
  return isEnabled ? textRef : undefined;
}

/** Scales a text component as a phone does, which react-native-web does not implement. */
function emulateFontScaling(component: unknown) {
  const forwardRefComponent = component as {
    render(props: TextProps, ref: Ref<HTMLElement>): unknown;
  };
  const {render} = forwardRefComponent;
  forwardRefComponent.render = function ScaledText(props, ref) {
    const fittedTextRef = useFittedTextRef(props.adjustsFontSizeToFit);
    return render(useScaledProps(props), fittedTextRef ?? ref);
  };
}

export function emulatePhoneDisplay() {
  emulateDimensions();
  emulateFontScaling(Text);
  emulateFontScaling(TextInput);
}
