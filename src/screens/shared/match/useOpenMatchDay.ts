import { useNavigation } from '@react-navigation/native';
import { useUnfinishedMatchChoice } from './useUnfinishedMatchChoice';

/** Returns a function that opens Match Day for a new match, or asks first if one is unfinished. */
export function useOpenMatchDay(): () => Promise<void> {
  const navigation = useNavigation();
  const requestUnfinishedMatchChoice = useUnfinishedMatchChoice();

  return async () => {
    const choice = await requestUnfinishedMatchChoice('Finish it and start a new one');
    if (choice !== 'cancel') {
      navigation.navigate('MatchDay');
    }
  };
}
