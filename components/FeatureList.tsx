import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Row, type RowProps } from './Row';

interface FeatureListProps {
  features: RowProps[];
}

export function FeatureList({ features }: FeatureListProps): ReactElement {
  return (
    <View style={styles.list}>
      {features.map((feature) => (
        <Row key={feature.title} {...feature} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'stretch', gap: 18, paddingHorizontal: spacing.small },
});
