import {Component, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles} from '../theme';
import {EmptyState} from './EmptyState';

type ErrorBoundaryProps = PropsWithChildren<{onError: () => void}>;

/** Replaces a tree that failed to render with an offer to mount it again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    return this.state.hasFailed ? (
      <CrashScreen onRestart={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({onRestart}: {onRestart: () => void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, {height: top}]} />
      <EmptyState
        icon="construct-outline"
        badgeIcon="refresh"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{label: t('common.crash.restart'), onPress: onRestart}}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBar: {backgroundColor: colors.header},
}));
