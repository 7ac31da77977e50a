import { Component } from 'react';
import { useLinks } from '../../hooks';

class Boundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.failed
      ? this.props.fallback(() => this.setState({ failed: false }))
      : this.props.children;
  }
}

/** Reports a crash below it and shows `fallback(retry)`. The store is above it, so no queued step is lost. */
export function ErrorBoundary(props) {
  const { reportError } = useLinks();
  return <Boundary onError={reportError} {...props} />;
}
