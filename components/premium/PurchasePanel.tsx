import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MAX_MONITORED_TIME_RANGES } from '@/domain/platformLimits';
import { purchasePremium, restorePremium } from '@/store/actions/premium';

import { AppText } from '../AppText';
import { Button, type ButtonAction } from '../Button';
import { Card } from '../Card';
import { DisplayText } from '../DisplayText';
import { Row } from '../Row';
import { useBillingRequest } from './useBillingRequest';
import { useProduct } from './useProduct';

export function PurchasePanel(): ReactElement {
  const { productState, reloadProduct } = useProduct();
  const { isRunning, notice, failedAction, runRequest } = useBillingRequest();
  const product = productState.status === 'loaded' ? productState.product : null;

  function getPrimaryAction(): ButtonAction {
    if (productState.status === 'failed') return { label: 'Try again', onPress: reloadProduct };
    if (failedAction) return { label: 'Try again', onPress: () => runRequest(failedAction) };
    return {
      label: 'Get Premium',
      onPress: () => product && runRequest(purchasePremium(product.id)),
    };
  }

  return (
    <>
      {notice && (
        <Card accessibilityRole="alert">
          <Row {...notice} />
        </Card>
      )}
      {productState.status === 'failed' && !notice && (
        <Card accessibilityRole="alert">
          <Row icon="cloud-off" title="Couldn’t get the price" subtitle={productState.message} />
        </Card>
      )}
      {productState.status !== 'failed' && (
        <Card accessible isHighlighted style={styles.price}>
          <View style={styles.terms}>
            <AppText variant="rowTitle" isCompact>
              Pay once
            </AppText>
            <AppText variant="caption" color={colors.labelSecondary} isCompact>
              No subscription, no account
            </AppText>
          </View>
          {product ? (
            <DisplayText size={36}>{product.displayPrice}</DisplayText>
          ) : (
            <ActivityIndicator accessibilityLabel="Loading the price" color={colors.label} />
          )}
        </Card>
      )}
      <Button {...getPrimaryAction()} isDisabled={isRunning || productState.status === 'loading'} />
      <Button
        variant="plain"
        label="Restore"
        isDisabled={isRunning}
        onPress={() => runRequest(restorePremium())}
      />
      <AppText variant="footnote" color={colors.labelTertiary} align="center" isCompact>
        {`Locking apps is always free. For schedules that add their own apps, iOS allows ${MAX_MONITORED_TIME_RANGES} different time slots.`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: 'row', alignItems: 'center' },
  terms: { flex: 1 },
});
