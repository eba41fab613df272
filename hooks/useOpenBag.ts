import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the Bag tab in `mode`, from any screen. */
export function useOpenBag(mode: 'checklist' | 'shopping'): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Main',
      { screen: 'Bag', params: { mode } },
      { pop: true }
    );
}
