import { Component, type ReactNode } from 'react';

interface RenderErrorBoundaryProps {
  renderFallback(error: unknown, retryRender: () => void): ReactNode;
  children: ReactNode;
}

interface RenderErrorBoundaryState {
  failure: { error: unknown } | null;
}

export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, RenderErrorBoundaryState> {
  override state: RenderErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): RenderErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return this.props.renderFallback(failure.error, () => this.setState({ failure: null }));
  }
}
