import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsPremium } from '@/store/selectors';

import type { RootParamList } from './routes';

/** Returns a function that opens the check history, through the upgrade screen on the free tier. */
export function useOpenCookedHistory(): () => void {
  const navigation = useNavigation<NavigationProp<RootParamList>>();
  const isPremium = useSelector(selectIsPremium);

  return () => {
    if (isPremium) navigation.navigate('CookedHistory');
    else navigation.navigate('Upgrade', { nextRoute: 'CookedHistory' });
  };
}
