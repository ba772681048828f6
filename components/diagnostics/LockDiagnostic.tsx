import { useEffect, useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { useOverlay } from '@/context/OverlayContext';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { inspectLocks, type LockReport } from '@/store/actions/diagnostics';
import { selectData, selectHasLockedApps } from '@/store/selectors';
import { reconcileState } from '@/store/writePath';

import { DiagnosticCard, type DiagnosticResult } from './DiagnosticCard';

function getDiagnosticResult({
  shieldedCount,
  minExpectedCount,
  hasSyncFailed,
}: LockReport): DiagnosticResult {
  if (shieldedCount === null || hasSyncFailed) {
    const subtitle = 'Screen Time didn’t respond to the last update.';
    return { isHealthy: false, title: 'Your locks may be out of date', subtitle };
  }
  if (shieldedCount < minExpectedCount) {
    const subtitle = `iOS lists ${shieldedCount} of the ${minExpectedCount} that should be locked.`;
    return { isHealthy: false, title: 'Some locks are missing', subtitle };
  }
  return {
    isHealthy: true,
    title: `${shieldedCount} locked right now`,
    subtitle: 'Apps and websites, as iOS lists them. If one still opens, pick your apps again.',
  };
}

interface LockDiagnosticProps {
  onChooseApps: () => void;
}

export function LockDiagnostic({ onChooseApps }: LockDiagnosticProps): ReactElement | null {
  const { showToast } = useOverlay();
  const dispatch = useAppDispatch();
  const data = useSelector(selectData);
  const hasLockedApps = useSelector(selectHasLockedApps);
  const [report, setReport] = useState<LockReport | null>(null);

  // Every reconcile replaces `data`, and can change the locks.
  useEffect(() => {
    void dispatch(inspectLocks()).then(setReport);
  }, [dispatch, data]);

  async function reapplyLocks(): Promise<void> {
    await dispatch(reconcileState());
    const { isHealthy, title } = getDiagnosticResult(await dispatch(inspectLocks()));
    if (isHealthy) showToast('Locks reapplied', 'success');
    else showToast(title, 'error');
  }

  if (!report) return null;
  if (!hasLockedApps) {
    return (
      <DiagnosticCard
        isHealthy={false}
        title="No apps on your list"
        subtitle="Pick the apps you want locked."
        actions={[{ label: 'Choose apps', onPress: onChooseApps }]}
      />
    );
  }
  return (
    <DiagnosticCard
      {...getDiagnosticResult(report)}
      actions={[
        { label: 'Reapply locks', onPress: reapplyLocks },
        { label: 'Pick apps again', onPress: onChooseApps },
      ]}
    />
  );
}
