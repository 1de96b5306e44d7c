import { Component } from 'react';
import { EmptyState } from '../../Control/EmptyState';
import { Header } from '../../Control/Header';
import { Screen } from '../../Control/Screen';

/** Replaces a screen that failed to render with a way back. onError receives the error. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <Header title="Tussock" />
        <EmptyState
          icon="lifebuoy"
          tone="warning"
          title="Something went wrong"
          message="That screen could not be shown. Your surveys are safe on this phone."
          action={{
            label: 'Start again',
            icon: 'refresh',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
