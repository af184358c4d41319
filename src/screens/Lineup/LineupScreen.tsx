import type { ReactElement } from 'react';
import { Header, Screen } from '../../design-system';
import type { ScreenProps } from '../routes';

export function LineupScreen({ navigation }: ScreenProps<'Lineup'>): ReactElement {
  return <Screen header={<Header title="Lineup" onBack={navigation.goBack} />}>{null}</Screen>;
}
