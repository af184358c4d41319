import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../../../app.json';
import { Card, Icon, ListGroup, ListRow, spacing, Text } from '../../../design-system';
import { SettingsSection } from '../SettingsSection';
import licences from './licences.json';
import { LicenceSheet, type Licence } from './LicenceSheet';

export function AboutSection({ hasTwoColumns }: { hasTwoColumns: boolean }): ReactElement {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  const columnStyle = hasTwoColumns && styles.column;
  return (
    <SettingsSection title="About">
      <View style={hasTwoColumns ? styles.row : styles.stack}>
        <Card background="scorePanel" style={columnStyle} contentStyle={styles.cardContent}>
          <View style={styles.titleRow}>
            <Text variant="title" color="onScorePanel">
              {appConfig.displayName}
            </Text>
            <Text variant="control" color="highlight">
              {`Version ${appConfig.version}`}
            </Text>
          </View>
          <View style={styles.statement}>
            <Icon name="privacy" color="positiveOnScorePanel" />
            <View style={styles.statementTexts}>
              <Text variant="bodyStrong" color="onScorePanel">
                All data stays on this device
              </Text>
              <Text variant="caption" color="onScorePanelSubdued">
                No account, no adverts and no tracking. Nothing leaves unless you share it.
              </Text>
            </View>
          </View>
        </Card>
        <ListGroup style={columnStyle}>
          {licences.map(licence => (
            <ListRow
              key={licence.subject}
              icon="licence"
              label={licence.subject}
              description={licence.name}
              trailing={<Icon name="forward" />}
              onPress={() => setOpenLicence(licence)}
            />
          ))}
        </ListGroup>
      </View>
      {openLicence && <LicenceSheet licence={openLicence} onClose={() => setOpenLicence(null)} />}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  cardContent: { padding: spacing.md, gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  statement: { flexDirection: 'row', gap: spacing.md },
  statementTexts: { flex: 1 },
});
