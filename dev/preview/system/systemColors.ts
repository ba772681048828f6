/** iOS's dark palette, which sets the system's views apart from the app's. */
export const systemColors = {
  background: '#000000',
  sheet: '#1C1C1E',
  card: '#2C2C2E',
  separator: '#3A3A3C',
  outline: '#7C7C80',
  link: '#409CFF',
  switchOn: '#30D158',
  screenTime: '#5E5CE6',
  notifications: '#FF453A',
} as const;
