import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import type { CollectionName } from '@/domain/records';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useRunAction } from '@/hooks/useRunAction';
import { discardUnreadableSchedules } from '@/store/actions/schedule';
import { selectStatus } from '@/store/selectors';
import { markCollectionsResolved } from '@/store/statusSlice';
import { reconcileState } from '@/store/writePath';

import { Banner } from '../Banner';

/** The selection and the schedules are absent because each has its own recovery flow. */
const COLLECTION_LABELS: Partial<Record<CollectionName, string>> = {
  unlocks: 'unlock history',
  focusSessions: 'focus history',
  dayRecords: 'daily history',
  focusFire: 'Focus Fire',
  cookedChecks: 'self-checks',
  entitlement: 'Premium status',
  settings: 'settings',
};

interface StatusBannersProps {
  onOpenSchedules: () => void;
}

export function StatusBanners({ onOpenSchedules }: StatusBannersProps): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { hasSaveFailed, hasSyncFailed, unreadableCollections } = useSelector(selectStatus);
  const reportedCollections = unreadableCollections.filter((name) => name in COLLECTION_LABELS);
  const reportedLabels = reportedCollections.map((name) => COLLECTION_LABELS[name]).join(', ');
  const retryAction = { label: 'Try again', onPress: () => dispatch(reconcileState()) };

  return (
    <>
      {hasSyncFailed && (
        <Banner
          title="Your locks couldn’t be updated"
          message="Screen Time didn’t respond. Thrice keeps trying."
          actions={[retryAction]}
        />
      )}
      {hasSaveFailed && (
        <Banner
          title="Thrice couldn’t save"
          message="Your locks still hold. Check your iPhone’s storage."
          actions={[retryAction]}
        />
      )}
      {unreadableCollections.includes('schedules') && (
        <Banner
          title="Your schedules couldn’t be read"
          message="They keep running, and unlocks are paused, until you set them up again or clear them."
          actions={[
            { label: 'Set up again', onPress: onOpenSchedules },
            { label: 'Clear them', onPress: () => runAction(discardUnreadableSchedules()) },
          ]}
        />
      )}
      {reportedCollections.length > 0 && (
        <Banner
          title="Some data couldn’t be read"
          message={`Thrice rebuilt what it could of your ${reportedLabels}. Your locks still hold.`}
          actions={[
            { label: 'OK', onPress: () => dispatch(markCollectionsResolved(reportedCollections)) },
          ]}
        />
      )}
    </>
  );
}
