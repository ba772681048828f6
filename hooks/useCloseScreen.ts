import { useNavigation } from '@react-navigation/native';

/** Closes the calling screen if it is still open. After an await, `goBack` could close another. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
