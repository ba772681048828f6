import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ControlGroup } from './ControlGroup';
import type { ControlsProps } from './controlsProps';
import type { BillingOutcome } from '../../billing.fake';

const OUTCOMES: { label: string; outcome: BillingOutcome }[] = [
  { label: 'Succeeds', outcome: 'succeed' },
  { label: 'Fails', outcome: 'fail' },
  { label: 'Cancelled', outcome: 'cancel' },
  { label: 'Hangs', outcome: 'hang' },
  { label: 'Pending', outcome: 'pending' },
  { label: 'Offline', outcome: 'offline' },
  { label: 'No products', outcome: 'noProducts' },
  { label: 'Products hang', outcome: 'hangProducts' },
];

export function BillingControls({ controller, state }: ControlsProps): ReactElement {
  const { billing } = controller.services;

  return (
    <ControlGroup title="App Store" status={state.isPurchased ? 'Purchased' : 'Not purchased'}>
      {OUTCOMES.map(({ label, outcome }) => (
        <Chip
          key={outcome}
          role="radio"
          label={label}
          isChecked={state.billingOutcome === outcome}
          onPress={() => billing.setOutcome(outcome)}
        />
      ))}
      <Chip
        label="Complete purchase"
        isDisabled={state.isPurchased}
        onPress={() => billing.completePurchase()}
      />
      <Chip label="Refund" isDisabled={!state.isPurchased} onPress={() => billing.refund()} />
    </ControlGroup>
  );
}
