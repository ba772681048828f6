import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Every iPhone with a Home button is shorter than this, and every other one is taller. */
const SHORT_SCREEN_HEIGHT = 740;

export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
}
