import type { ReactElement } from 'react';
import { Header, Screen } from '../../design-system';
import type { ScreenProps } from '../routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return <Screen header={<Header title="Settings" onBack={navigation.goBack} />}>{null}</Screen>;
}
