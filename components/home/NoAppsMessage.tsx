import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import type { RootState } from '@/store/createAppStore';
import { selectIsAuthorized, selectIsUnreadable } from '@/store/selectors';

import { StateMessage } from '../StateMessage';

interface NoAppsMessageProps {
  onChooseApps: () => void;
}

export function NoAppsMessage({ onChooseApps }: NoAppsMessageProps): ReactElement {
  const isAuthorized = useSelector(selectIsAuthorized);
  const isUnreadable = useSelector((state: RootState) => selectIsUnreadable(state, 'selection'));
  const action = isAuthorized ? { label: 'Choose apps', onPress: onChooseApps } : undefined;

  return isUnreadable ? (
    <StateMessage
      icon="alert-triangle"
      title="Your app list couldn’t be read"
      message="Your apps stay locked. Choose them again to be able to unlock them."
      action={action}
    />
  ) : (
    <StateMessage
      icon="grid"
      title="No apps locked yet"
      message="Choose the ones that take more of your day than you mean to give."
      action={action}
    />
  );
}
