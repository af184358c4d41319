import type { ReactElement } from 'react';
import { Header, Screen } from '../../design-system';
import type { ScreenProps } from '../routes';

export function SquadImportScreen({ navigation }: ScreenProps<'SquadImport'>): ReactElement {
  return <Screen header={<Header title="SquadImport" onBack={navigation.goBack} />}>{null}</Screen>;
}
