import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a saved build, by id, from another tab. */
export function useOpenSavedBuild() {
  const navigation = useNavigation();
  return (buildId) =>
    navigation.navigate('SavedTab', { screen: 'SavedBuild', params: { buildId }, initial: false });
}
