import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';

import { AppText } from './AppText';

interface CardHeaderProps {
  title: string;
  detail: string;
}

export function CardHeader({ title, detail }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="overline" color={colors.labelTertiary} isCompact>
        {title}
      </AppText>
      <AppText variant="captionStrong" isCompact>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
