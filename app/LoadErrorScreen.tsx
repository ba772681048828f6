import type { ReactElement } from 'react';

import { BlockingError } from '@/components/BlockingError';
import type { StateMessageProps } from '@/components/StateMessage';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { loadState } from '@/store/actions/storage';
import type { Status } from '@/store/statusSlice';

type LoadError = NonNullable<Status['loadError']>;

const MESSAGES: Record<LoadError, StateMessageProps> = {
  readFailed: {
    icon: 'hard-drive',
    title: 'Thrice couldn’t open your data',
    message: 'Check that your iPhone has free space, then try again.',
  },
  newerVersion: {
    icon: 'download',
    title: 'Update Thrice to continue',
    message: 'Your data was saved by a newer version. It’s untouched, and your locks still hold.',
  },
};

interface LoadErrorScreenProps {
  cause: LoadError;
}

export function LoadErrorScreen({ cause }: LoadErrorScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  return <BlockingError {...MESSAGES[cause]} onRetry={() => dispatch(loadState())} />;
}
