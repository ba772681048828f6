import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import { formatCount } from '@/utils/formatCount';

import { PickerCategory } from './PickerCategory';
import { systemColors } from './systemColors';
import { TextButton } from './TextButton';
import { getSampleApp, SAMPLE_CATEGORIES } from '../../sampleApps';

const TITLE = 'Choose apps';

interface ActivityPickerProps {
  initialIds: string[];
  /** Receives null when the picker is cancelled. */
  onClose: (sampleAppIds: string[] | null) => void;
}

/** Simulates the sheet that hosts iOS's `FamilyActivityPicker`. */
export function ActivityPicker({ initialIds, onClose }: ActivityPickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [reloadCount, setReloadCount] = useState(0);

  function toggleApps(ids: string[]): void {
    const areAllSelected = ids.every((id) => selectedIds.includes(id));
    const otherIds = selectedIds.filter((id) => !ids.includes(id));
    setSelectedIds(areAllSelected ? otherIds : [...otherIds, ...ids]);
  }

  return (
    <View style={[styles.backdrop, { paddingTop: insets.top + spacing.small }]}>
      <View
        role="dialog"
        aria-label={TITLE}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.bar}>
          <TextButton label="Cancel" onPress={() => onClose(null)} />
          <Text role="heading" style={styles.title}>
            {TITLE}
          </Text>
          <TextButton label="Save" isBold onPress={() => onClose(selectedIds)} />
        </View>
        <ScrollView key={reloadCount} contentContainerStyle={styles.list}>
          {SAMPLE_CATEGORIES.map((category) => (
            <PickerCategory
              key={category.name}
              category={category}
              selectedIds={selectedIds}
              onToggle={toggleApps}
            />
          ))}
        </ScrollView>
        <View style={[styles.bar, styles.footer]}>
          <View>
            <Text role="status" style={styles.title}>
              {formatSelectionCount(selectedIds)}
            </Text>
            <Text style={styles.hint}>List gone blank? Reload keeps your choices.</Text>
          </View>
          <TextButton label="Reload" onPress={() => setReloadCount(reloadCount + 1)} />
        </View>
      </View>
    </View>
  );
}

function formatSelectionCount(selectedIds: string[]): string {
  const websiteCount = selectedIds.filter((id) => getSampleApp(id).isWebsite).length;
  const appCount = selectedIds.length - websiteCount;
  const appsText = formatCount(appCount, 'app');
  const websitesText = formatCount(websiteCount, 'website');
  return websiteCount === 0 ? appsText : `${appsText}, ${websitesText}`;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  sheet: {
    flex: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: systemColors.sheet,
  },
  bar: {
    height: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screenMargin,
  },
  title: { ...typography.button, color: colors.label },
  list: { gap: spacing.screenMargin, padding: spacing.screenMargin, paddingTop: spacing.small },
  footer: { height: 62, borderTopWidth: 1, borderTopColor: systemColors.separator },
  hint: { ...typography.footnote, color: colors.labelSecondary },
});
