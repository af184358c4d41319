import type { ReactElement } from 'react';
import { Header, Screen } from '../../design-system';
import type { ScreenProps } from '../routes';

export function SeasonScreen({ navigation }: ScreenProps<'Season'>): ReactElement {
  return <Screen header={<Header title="Season" onBack={navigation.goBack} />}>{null}</Screen>;
}
