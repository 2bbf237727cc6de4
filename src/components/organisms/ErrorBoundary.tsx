import {Component, type ComponentType, type ReactNode} from 'react';

interface ErrorBoundaryProps {
  /** Replaces `children` after a render error. `onRetry` mounts them again. */
  FallbackComponent: ComponentType<{onRetry(): void}>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override render() {
    const {FallbackComponent, children} = this.props;
    if (this.state.hasError) {
      return <FallbackComponent onRetry={() => this.setState({hasError: false})} />;
    }
    return children;
  }
}
