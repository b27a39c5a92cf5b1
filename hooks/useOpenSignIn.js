import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens Sign in from any tab, with Account behind it. */
export function useOpenSignIn() {
  const navigation = useNavigation();
  return () => navigation.navigate('AccountTab', { screen: 'SignIn', initial: false });
}
