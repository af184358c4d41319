import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, Screen, sizes, spacing, useWindowLayout } from '../../design-system';
import type { ScreenProps } from '../routes';
import { AboutSection } from './about/AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { BackupSection } from './backup/BackupSection';
import { TeamNamesSection } from './TeamNamesSection';

const TWO_COLUMN_MIN_WIDTH = 660;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { width, isLandscape } = useWindowLayout();
  const hasTwoColumns = isLandscape && width >= TWO_COLUMN_MIN_WIDTH;
  const columnStyle = [styles.sections, hasTwoColumns && styles.column];
  return (
    <Screen
      header={<Header title="Settings" onBack={navigation.goBack} />}
      isScrollable
      contentStyle={styles.sections}
      maxWidth={hasTwoColumns ? sizes.wideContentWidth : sizes.contentWidth}
    >
      <View style={[styles.sections, hasTwoColumns && styles.row]}>
        <View style={columnStyle}>
          <TeamNamesSection />
          <AppearanceSection />
        </View>
        <View style={columnStyle}>
          <BackupSection />
        </View>
      </View>
      <AboutSection hasTwoColumns={hasTwoColumns} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
