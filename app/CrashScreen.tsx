import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { BlockingError } from '@/components/BlockingError';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <BlockingError
      icon="alert-triangle"
      title="Something went wrong"
      message="Your locks still hold and your data is safe."
      onRetry={resetErrorBoundary}
    />
  );
}
