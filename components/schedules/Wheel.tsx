import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { useSelectionHaptic } from '@/hooks/useSelectionHaptic';

import { Adjustable } from '../Adjustable';
import { DisplayText } from '../DisplayText';

export const WHEEL_ROW_HEIGHT = 46;
const VISIBLE_ROW_COUNT = 5;

interface WheelProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onChange: (index: number) => void;
}

export function Wheel({ label, options, selectedIndex, onChange }: WheelProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useSelectionHaptic(selectedIndex);

  function clampIndex(index: number): number {
    return Math.min(Math.max(index, 0), options.length - 1);
  }

  function scrollToIndex(index: number): void {
    scrollViewRef.current?.scrollTo({ y: index * WHEEL_ROW_HEIGHT, animated: false });
    onChange(index);
  }

  return (
    <Adjustable
      accessibilityLabel={label}
      valueText={options[selectedIndex] ?? ''}
      onStep={(direction) => scrollToIndex(clampIndex(selectedIndex + direction))}
      style={styles.wheel}
    >
      <ScrollView
        ref={scrollViewRef}
        snapToInterval={WHEEL_ROW_HEIGHT}
        decelerationRate="fast"
        scrollsToTop={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={() => scrollToIndex(selectedIndex)}
        onScroll={({ nativeEvent }) =>
          onChange(clampIndex(Math.round(nativeEvent.contentOffset.y / WHEEL_ROW_HEIGHT)))
        }
        contentContainerStyle={styles.content}
      >
        {options.map((option, index) => (
          <Pressable
            key={option}
            accessible={false}
            onPress={() => scrollToIndex(index)}
            style={styles.row}
          >
            <DisplayText
              size={index === selectedIndex ? 34 : 26}
              color={index === selectedIndex ? colors.label : colors.labelTertiary}
            >
              {option}
            </DisplayText>
          </Pressable>
        ))}
      </ScrollView>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  wheel: { width: 84, height: VISIBLE_ROW_COUNT * WHEEL_ROW_HEIGHT },
  content: { paddingVertical: ((VISIBLE_ROW_COUNT - 1) / 2) * WHEEL_ROW_HEIGHT },
  row: { height: WHEEL_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
