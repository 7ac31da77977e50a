import { ErrorBoundary as Boundary } from 'react-error-boundary';
import { useLinks } from '../../hooks';

/** Reports a crash below it and shows `fallback(retry)`. The store is above it, so no queued step is lost. */
export function ErrorBoundary({ fallback, ...props }) {
  const { reportError } = useLinks();
  const render = ({ resetErrorBoundary }) => fallback(() => resetErrorBoundary());
  return <Boundary onError={(error) => reportError(error)} fallbackRender={render} {...props} />;
}
