import type { Clock } from '@/services/clock';

const BILLING_TIMEOUT_MS = 30_000;

export class BillingTimeoutError extends Error {
  override readonly name = 'BillingTimeoutError';
}

/** The timeout ends only the wait: a purchase that is verified later is still saved. */
export function applyTimeout<Result>(request: Promise<Result>, clock: Clock): Promise<Result> {
  return new Promise((resolve, reject) => {
    const deadline = new Date(clock.getNow().getTime() + BILLING_TIMEOUT_MS);
    const cancelTimer = clock.setTimer(deadline, () =>
      reject(new BillingTimeoutError(`Billing request exceeded ${BILLING_TIMEOUT_MS} ms`)),
    );
    request.then(resolve, reject).finally(cancelTimer);
  });
}
