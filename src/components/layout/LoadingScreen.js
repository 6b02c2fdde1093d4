import { Screen } from './Screen';
import { ErrorState, Loading } from './States';

/**
 * Stands in for a screen whose data has not come.
 * @param {{ title: string, error?: unknown, onRetry?: () => unknown }} props
 */
export function LoadingScreen({ title, error, onRetry }) {
  return (
    <Screen title={title}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <Loading />}
    </Screen>
  );
}
