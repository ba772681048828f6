import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { SCHEDULE_TEMPLATES, type ScheduleTemplate } from '@/domain/scheduleTemplates';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { OptionCard } from '../OptionCard';
import { Section } from '../Section';
import { getScheduleIcon } from './scheduleIcon';

interface TemplateOptionsProps {
  selectedTemplate: ScheduleTemplate | null;
  onSelect: (template: ScheduleTemplate) => void;
}

export function TemplateOptions({
  selectedTemplate,
  onSelect,
}: TemplateOptionsProps): ReactElement {
  return (
    <Section title="Start from a template">
      <View accessibilityRole="radiogroup" style={styles.row}>
        {SCHEDULE_TEMPLATES.map((template) => (
          <OptionCard
            key={template.name}
            accessibilityLabel={template.name}
            isSelected={template === selectedTemplate}
            onPress={() => onSelect(template)}
            style={styles.option}
          >
            <Icon name={getScheduleIcon(template.startMin)} size={20} color={colors.accentText} />
            <AppText variant="captionStrong" align="center" isCompact>
              {template.name.replace(' ', '\n')}
            </AppText>
          </OptionCard>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    paddingVertical: 11,
  },
});
