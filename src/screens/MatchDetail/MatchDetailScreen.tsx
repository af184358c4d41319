import { useEffect, type ReactElement } from 'react';
import { Header, Screen } from '../../design-system';
import { useMatchStore } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { MatchEditor } from './MatchEditor';

export function MatchDetailScreen({ navigation, route }: ScreenProps<'MatchDetail'>): ReactElement {
  const match = useMatchStore(state => state.matchesById.get(route.params.matchId));
  const isDeleted = match === undefined;

  // The editor has unmounted by then, so closing does not ask "Discard changes?".
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (isDeleted) {
    return <Screen header={<Header title="Match" onBack={navigation.goBack} />}>{null}</Screen>;
  }
  // Finishing another match can return to this screen with a new matchId.
  return <MatchEditor key={match.id} match={match} />;
}
