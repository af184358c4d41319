import { useNavigation } from '@react-navigation/native';

export function useOpenMatchDay(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('MatchDay');
}
