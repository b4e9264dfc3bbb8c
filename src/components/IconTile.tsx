import {StyleSheet, View} from 'react-native';

import {radii, tones, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({icon, tone = 'primary', size = 44}: IconTileProps) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
