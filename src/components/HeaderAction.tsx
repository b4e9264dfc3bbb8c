import {View} from 'react-native';

import {createStyles, radii} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MAX_BADGE_COUNT = 99;

interface HeaderActionProps {
  icon: IconName;
  /** Mentions `count` too, since screen readers skip the badge. */
  label: string;
  onPress: () => void;
  count?: number;
}

export function HeaderAction({
  icon,
  label,
  onPress,
  count = 0,
}: HeaderActionProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={26} color="onHeader" />
      {count > 0 && (
        <View style={styles.badge}>
          <Text
            variant="caption"
            weight="bold"
            color="header"
            maxFontSizeMultiplier={1.2}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  action: {alignItems: 'center', justifyContent: 'center'},
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.full,
    backgroundColor: colors.onHeader,
  },
}));
