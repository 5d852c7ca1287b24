import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from '../shared/EmptyState';

/** If a screen fails to draw, offers a fresh start in place of closing the app. The outbox goes on sending. */
export class CrashGuard extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title="This screen could not be shown"
        text="What you have saved or queued is safe."
        action={{
          label: 'Start again',
          icon: 'refresh',
          onPress: () => this.setState({ hasCrashed: false }),
        }}
      />
    );
  }
}
