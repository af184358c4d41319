import { useChoice } from '../../../design-system';
import { finishMatch } from '../../../domain/match/clock';
import { formatMatchTitle } from '../../../domain/match/result';
import { useAppStores } from '../../../state/hooks';
import { selectUnfinishedMatch } from '../../../state/matchStore';

/** proceed: no match is unfinished now. resume: the user chose the unfinished match. */
type UnfinishedMatchChoice = 'proceed' | 'resume' | 'cancel';

/**
 * Returns a function to call before another match becomes unfinished. If one already is, it asks
 * whether to resume that match or to finish it; finishLabel names the second option.
 */
export function useUnfinishedMatchChoice(): (
  finishLabel: string,
) => Promise<UnfinishedMatchChoice> {
  const { matchStore } = useAppStores();
  const requestChoice = useChoice();

  return async finishLabel => {
    const unfinishedMatch = selectUnfinishedMatch(matchStore.getState());
    if (unfinishedMatch === null) {
      return 'proceed';
    }
    const choice = await requestChoice<UnfinishedMatchChoice>({
      title: 'Match in progress',
      message: `${formatMatchTitle(unfinishedMatch)} has not finished.`,
      options: [
        { value: 'resume', label: 'Resume it' },
        { value: 'proceed', label: finishLabel },
      ],
    });
    if (choice === 'proceed') {
      matchStore.getState().updateMatch(unfinishedMatch.id, finishMatch);
    }
    return choice ?? 'cancel';
  };
}
