import { useNavigation } from '@react-navigation/native';
import { reopenMatch } from '../../../domain/match/clock';
import { useMatchStore } from '../../../state/hooks';
import { useUnfinishedMatchChoice } from './useUnfinishedMatchChoice';

/**
 * Returns a function that changes a finished match to paused and opens it in Match Day. If another
 * match is unfinished, it first asks whether to resume or finish that one.
 */
export function useReopenMatch(): (matchId: string) => Promise<void> {
  const navigation = useNavigation();
  const updateMatch = useMatchStore(state => state.updateMatch);
  const requestUnfinishedMatchChoice = useUnfinishedMatchChoice();

  return async matchId => {
    const choice = await requestUnfinishedMatchChoice('Finish it and reopen this one');
    if (choice === 'proceed') {
      updateMatch(matchId, reopenMatch);
    }
    if (choice !== 'cancel') {
      navigation.navigate('MatchDay');
    }
  };
}
