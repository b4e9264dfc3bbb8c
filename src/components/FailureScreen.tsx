import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles} from '../theme';
import {EmptyState, type EmptyStateProps} from './EmptyState';

/** Replaces the whole app, so it uses neither the store nor the navigator. */
export function FailureScreen(props: EmptyStateProps) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, {height: top}]} />
      <EmptyState badgeIcon="refresh" {...props} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBar: {backgroundColor: colors.header},
}));
