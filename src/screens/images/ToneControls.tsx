import Slider from '@react-native-community/slider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon, Row, Text} from '../../components';
import {sizes, spacing, useIsLargeText, useTheme} from '../../theme';
import type {ToneAdjustment} from './toneAdjustment';

const CONTROLS = [
  {name: 'brightness', icon: 'sunny-outline'},
  {name: 'contrast', icon: 'contrast-outline'},
] as const;
/** Keeps each label beside its slider, which leaves the image and the report their height. */
const MAX_LABEL_FONT_SCALE = 1.4;

// Sliders run from 0 to 100 on a logarithmic scale: the middle is 1 and the ends are 1/2 and 2.
const toMultiplier = (position: number) => 2 ** (position / 50 - 1);
const toPosition = (multiplier: number) =>
  Math.round((Math.log2(multiplier) + 1) * 50);

export function ToneControls({
  tone,
  onChange,
}: {
  tone: ToneAdjustment;
  onChange: (tone: ToneAdjustment) => void;
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.controls}>
      {CONTROLS.map(({name, icon}) => (
        <Row key={name} gap="xs">
          <Row aria-hidden gap="sm" style={styles.label}>
            {!isLargeText && <Icon name={icon} color="textSecondary" />}
            <Text
              variant="secondary"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {t(`images.${name}`)}
            </Text>
          </Row>
          <Slider
            // Unlike `View`, `Slider` does not translate `aria-label`.
            accessibilityLabel={t(`images.${name}`)}
            aria-valuenow={toPosition(tone[name])}
            maximumValue={100}
            step={1}
            tapToSeek
            value={toPosition(tone[name])}
            onValueChange={position =>
              onChange({...tone, [name]: toMultiplier(position)})
            }
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.white}
            style={styles.slider}
          />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  label: {minWidth: 108},
  slider: {flex: 1, height: sizes.touchTarget},
});
