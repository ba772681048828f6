import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { colors } from '@/constants/colors';
import { restorePremium } from '@/store/actions/premium';
import { selectIsPremium } from '@/store/selectors';

import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Row } from '../Row';
import { useBillingRequest } from './useBillingRequest';

interface PremiumStatusProps {
  onUpgrade: () => void;
}

export function PremiumStatus({ onUpgrade }: PremiumStatusProps): ReactElement {
  const isPremium = useSelector(selectIsPremium);
  const { notice, failedAction, runRequest } = useBillingRequest();

  if (isPremium) {
    return (
      <Card>
        <Row
          icon="award"
          iconColor={colors.success}
          title="Premium is active"
          subtitle="Every feature is yours. Thank you."
        />
      </Card>
    );
  }
  return (
    <Card>
      <Row icon="award" title="Free plan" subtitle="Easy focus sessions and two schedules" />
      {notice && <Row {...notice} />}
      <ButtonRow
        actions={[
          { label: 'Get Premium', onPress: onUpgrade },
          {
            label: failedAction ? 'Try again' : 'Restore',
            onPress: () => runRequest(restorePremium()),
          },
        ]}
      />
    </Card>
  );
}
