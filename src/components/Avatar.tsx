import {View} from 'react-native';

import {createStyles, radii} from '../theme';
import {getInitials} from '../utils/text';
import {Icon} from './Icon';
import {Text} from './Text';

const DIAMETERS = {regular: 40, large: 56};

interface AvatarProps {
  /** Without a name, the avatar shows a person icon. */
  name?: string;
  size?: keyof typeof DIAMETERS;
}

export function Avatar({name, size = 'regular'}: AvatarProps) {
  const styles = useStyles();
  const diameter = DIAMETERS[size];
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: diameter, height: diameter}]}>
      {name ? (
        <Text
          variant={size === 'large' ? 'heading' : 'label'}
          weight="bold"
          color="primaryText"
          maxFontSizeMultiplier={1.2}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person-outline" size={diameter / 2} />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
}));
