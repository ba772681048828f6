import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { typography } from '@/constants/typography';

import type { SampleCategory } from '../../sampleApps';
import { SampleAppIcon } from '../SampleAppIcon';
import { PickerRow } from './PickerRow';
import { systemColors } from './systemColors';

const ICON_SIZE = 30;

interface PickerCategoryProps {
  category: SampleCategory;
  selectedIds: string[];
  onToggle: (sampleAppIds: string[]) => void;
}

export function PickerCategory({
  category,
  selectedIds,
  onToggle,
}: PickerCategoryProps): ReactElement {
  const ids = category.apps.map((app) => app.id);
  const selectedCount = ids.filter((id) => selectedIds.includes(id)).length;
  const isPartlySelected = selectedCount > 0 && selectedCount < ids.length;

  return (
    <View style={styles.card}>
      <PickerRow
        label={category.name}
        checkedState={isPartlySelected ? 'mixed' : selectedCount > 0}
        onPress={() => onToggle(ids)}
      >
        <Feather name={category.glyph} size={20} color={colors.accentText} style={styles.glyph} />
        <Text style={styles.categoryName}>{category.name}</Text>
        <Text style={styles.count}>
          {selectedCount} of {ids.length}
        </Text>
      </PickerRow>
      {category.apps.map((app) => (
        <PickerRow
          key={app.id}
          label={app.name}
          checkedState={selectedIds.includes(app.id)}
          onPress={() => onToggle([app.id])}
        >
          <SampleAppIcon app={app} size={ICON_SIZE} />
          <Text style={styles.appName}>{app.name}</Text>
        </PickerRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: systemColors.separator,
  },
  glyph: { width: ICON_SIZE, textAlign: 'center' },
  categoryName: { ...typography.button, flex: 1, color: colors.label },
  count: { ...typography.caption, color: colors.labelSecondary },
  appName: { ...typography.lead, color: colors.label },
});
