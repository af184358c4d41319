import type { ReactElement } from 'react';
import { Header, Screen } from '../../design-system';
import type { ScreenProps } from '../routes';

export function TacticDetailScreen({ navigation }: ScreenProps<'TacticDetail'>): ReactElement {
  return (
    <Screen header={<Header title="TacticDetail" onBack={navigation.goBack} />}>{null}</Screen>
  );
}
