import type { ReactElement } from 'react';
import { Header, Screen } from '../../design-system';
import type { ScreenProps } from '../routes';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  return <Screen header={<Header title="History" onBack={navigation.goBack} />}>{null}</Screen>;
}
