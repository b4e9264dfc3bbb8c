import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../theme';

/** The drop with a check mark, in the colours that suit the header. */
export function Logo({size = 40}: {size?: number}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d="M24 2C17 11 8 20.5 8 30a16 16 0 0 0 32 0C40 20.5 31 11 24 2Z"
          fill={colors.onHeader}
        />
        <Path
          d="m16.5 30 5.5 5.5L32 24.5"
          fill="none"
          stroke={colors.header}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
