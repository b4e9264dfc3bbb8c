import {View} from 'react-native';

import {createStyles} from '../theme';

export function Divider({inset = 0}: {inset?: number}) {
  const styles = useStyles();
  return <View style={[styles.divider, {marginLeft: inset}]} />;
}

const useStyles = createStyles(({colors}) => ({
  divider: {height: 1, backgroundColor: colors.border},
}));
