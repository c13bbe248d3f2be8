import { Component, type ReactNode } from 'react';

interface Props {
  readonly children: ReactNode;
  readonly onError?: () => void;
}

/** Logs an error of its children, and renders nothing in their place. */
export class ChartErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    console.error('The chart failed to render.', error);
    this.props.onError?.();
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
