import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppIcon, AppName } from '@/services/ios/appLabel';

function renderName(fontScale = 1) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<AppName token="app:a" fontSize={10} color="#FFFFFF" align="left" />);
}

test.each([
  [0.8, 8],
  [1, 10],
  [1.2, 12],
  [3, 13],
])('scales a 10-point name at text size %d to %d points', (fontScale, expectedFontSize) => {
  renderName(fontScale);

  expect(screen.root).toHaveProp('fontSize', expectedFontSize);
});

test("scales a name's height with its font size", () => {
  renderName(3);

  expect(screen.root).toHaveStyle({ height: 17.55 });
});

test("exposes the system's name label to screen readers", () => {
  renderName();

  expect(isHiddenFromAccessibility(screen.root)).toBe(false);
  expect(screen.root).not.toHaveProp('accessible');
});

test('hides an icon from screen readers', () => {
  render(<AppIcon token="app:a" size={62} />);

  expect(isHiddenFromAccessibility(screen.root)).toBe(true);
});
