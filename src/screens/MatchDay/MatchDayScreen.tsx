import type { ReactElement } from 'react';
import { Header, Screen } from '../../design-system';
import type { ScreenProps } from '../routes';

export function MatchDayScreen({ navigation }: ScreenProps<'MatchDay'>): ReactElement {
  return <Screen header={<Header title="MatchDay" onBack={navigation.goBack} />}>{null}</Screen>;
}
