import { Component, type ReactNode } from 'react';
import { Button, EmptyState, Screen } from '../../design-system';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children after a render error. The stores live above it, so no record is lost. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen isScrollable>
        <EmptyState
          icon="warning"
          title="Something went wrong"
          message="Your tactics and matches are safe, and a running match clock keeps its time."
        >
          <Button label="Back to Home" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
