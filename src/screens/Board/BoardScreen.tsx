import type { ReactElement } from 'react';
import { Header, Screen } from '../../design-system';
import type { ScreenProps } from '../routes';

export function BoardScreen({ navigation }: ScreenProps<'Board'>): ReactElement {
  return <Screen header={<Header title="Board" onBack={navigation.goBack} />}>{null}</Screen>;
}
