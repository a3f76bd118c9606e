import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { i18n } from '@/i18n';

type Props = PropsWithChildren<{ onError: () => void }>;

export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    hideSplashScreen();
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen variant="bare">
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={i18n.t('common.errors.crashTitle')}
          message={i18n.t('common.errors.crashMessage')}
          action={{
            label: i18n.t('common.errors.crashAction'),
            onPress: () => this.setState({ hasFailed: false }),
          }}
        />
      </Screen>
    );
  }
}
