import { Component, type ReactNode } from 'react';
import { colors } from '../../theme';
import { Button, EmptyState, Stack } from '../Common';

/** Restarting remounts the navigation. The store and the write queue live outside React and are unaffected. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Stack grow justify="center" style={{ backgroundColor: colors.background }}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="The changes you saved are safe."
        >
          <Button label="Restart" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Stack>
    );
  }
}
