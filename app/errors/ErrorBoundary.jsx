import { Component } from 'react';

/** Calls `onError(error)` if a descendant throws, and renders `renderFallback(remountChildren)`. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  remountChildren = () => this.setState({ hasError: false });

  render() {
    const { children, renderFallback } = this.props;
    return this.state.hasError ? renderFallback(this.remountChildren) : children;
  }
}
