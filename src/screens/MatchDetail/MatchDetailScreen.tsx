import type { ReactElement } from 'react';
import { Header, Screen } from '../../design-system';
import type { ScreenProps } from '../routes';

export function MatchDetailScreen({ navigation }: ScreenProps<'MatchDetail'>): ReactElement {
  return <Screen header={<Header title="MatchDetail" onBack={navigation.goBack} />}>{null}</Screen>;
}
