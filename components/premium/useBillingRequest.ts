import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { colors } from '@/constants/colors';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import type { BillingStatus } from '@/store/actions/premium';
import { BillingTimeoutError } from '@/store/billingTimeout';
import type { AppThunk } from '@/store/createAppStore';
import { getErrorMessage } from '@/utils/errorMessage';

import type { RowProps } from '../Row';

const STATUS_NOTICES: Record<BillingStatus, RowProps> = {
  verified: {
    icon: 'check',
    iconColor: colors.success,
    title: 'Purchase confirmed',
    subtitle: 'Premium is yours on this iPhone.',
  },
  pending: {
    icon: 'clock',
    iconColor: colors.warning,
    title: 'Waiting for approval',
    subtitle: 'Premium turns on once it’s approved.',
  },
  cancelled: {
    icon: 'x',
    iconColor: colors.labelSecondary,
    title: 'Cancelled',
    subtitle: 'You weren’t charged.',
  },
  notFound: {
    icon: 'search',
    iconColor: colors.labelSecondary,
    title: 'Nothing to restore',
    subtitle: 'No purchase on this Apple Account.',
  },
};

type BillingAction = AppThunk<BillingStatus>;

interface BillingRequestState {
  isRunning: boolean;
  /** The outcome of the last request. */
  notice?: RowProps;
  /** The last request, when it failed or timed out. */
  failedAction?: BillingAction;
}

interface BillingRequest extends BillingRequestState {
  runRequest: (action: BillingAction) => Promise<void>;
}

export function useBillingRequest(): BillingRequest {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<BillingRequestState>({ isRunning: false });

  function finishRequest(notice: RowProps, failedAction?: BillingAction): void {
    AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.subtitle}`);
    setState({ isRunning: false, notice, failedAction });
  }

  async function runRequest(action: BillingAction): Promise<void> {
    setState({ isRunning: true });
    try {
      finishRequest(STATUS_NOTICES[await dispatch(action)]);
    } catch (error) {
      const title = error instanceof BillingTimeoutError ? 'No answer yet' : 'That didn’t work';
      finishRequest({ icon: 'alert-circle', title, subtitle: getErrorMessage(error) }, action);
    }
  }

  return { ...state, runRequest };
}
