import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import {createStyles, radii, sizes, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

const ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

type ToastTone = keyof typeof ICONS;

/** Clears the tab bar, and a pinned footer with a total above its button. */
const BOTTOM_OFFSET = 120;

export function showToast(message: string, tone: ToastTone = 'success') {
  Toast.show({
    type: 'message',
    text1: message,
    props: {tone},
    visibilityTime: tone === 'error' ? 6000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({
  text1,
  props,
  isVisible,
}: ToastConfigParams<{tone: ToastTone}>) {
  const styles = useStyles();
  return (
    <View role="status" aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={ICONS[props.tone]} color="background" />
      <Text variant="label" color="background" style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  message: params => <ToastMessage {...params} />,
  // The library renders its default type until the first toast.
  success: () => null,
};

export function ToastHost() {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        config={config}
        position="bottom"
        swipeable={false}
        bottomOffset={bottom + BOTTOM_OFFSET}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  host: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: {flexShrink: 1},
}));
