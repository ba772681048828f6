import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { selectIsLoaded, selectStatus } from '@/store/selectors';

import { LoadErrorScreen } from './LoadErrorScreen';
import { RootNavigator } from './RootNavigator';

export function AppContent(): ReactElement | null {
  const isLoaded = useSelector(selectIsLoaded);
  const { loadError } = useSelector(selectStatus);

  if (loadError) return <LoadErrorScreen cause={loadError} />;
  if (!isLoaded) return null;
  return (
    <OverlayProvider>
      <RootNavigator />
    </OverlayProvider>
  );
}
