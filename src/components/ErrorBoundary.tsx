import {Component, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {FailureScreen} from './FailureScreen';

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
  return (
    <FailureScreen
      icon="construct-outline"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{label: t('common.crash.restart'), onPress: onRestart}}
    />
  );
}
