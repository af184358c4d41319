import type { ReactElement } from 'react';
import { Header, Screen } from '../../design-system';
import type { ScreenProps } from '../routes';

export function SquadScreen({ navigation }: ScreenProps<'Squad'>): ReactElement {
  return <Screen header={<Header title="Squad" onBack={navigation.goBack} />}>{null}</Screen>;
}
