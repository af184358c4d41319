import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Text, TextField, useWindowLayout } from '../../design-system';
import { TEAM_NAME_MAX_LENGTH } from '../../domain/shared/schema';
import { parseName } from '../../domain/text/fields';
import { useSettingsStore } from '../../state/hooks';
import { SettingsSection } from './SettingsSection';

interface TeamNameFieldProps {
  label: string;
  setting: 'defaultHomeName' | 'defaultAwayName';
}

/** Autosaves a valid name. An invalid one shows its error, and the last valid one stays stored. */
function TeamNameField({ label, setting }: TeamNameFieldProps): ReactElement {
  const storedName = useSettingsStore(state => state.record[setting]);
  const updateSettings = useSettingsStore(state => state.updateRecord);
  const [input, setInput] = useState({ text: storedName, storedName });
  // A restore can replace the stored name, which makes the typed text obsolete.
  const text = input.storedName === storedName ? input.text : storedName;

  function changeText(typedText: string): void {
    const name = parseName(typedText, TEAM_NAME_MAX_LENGTH).value ?? storedName;
    setInput({ text: typedText, storedName: name });
    if (name !== storedName) {
      updateSettings({ [setting]: name }, { isDebounced: true });
    }
  }

  return (
    <TextField
      label={label}
      value={text}
      error={parseName(text, TEAM_NAME_MAX_LENGTH).error}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={changeText}
    />
  );
}

export function TeamNamesSection(): ReactElement {
  const { isTablet, isLandscape } = useWindowLayout();
  const isSideBySide = isTablet && !isLandscape;
  return (
    <SettingsSection title="Default team names">
      <View style={[styles.fields, isSideBySide && styles.row]}>
        <View style={isSideBySide && styles.column}>
          <TeamNameField label="Home team" setting="defaultHomeName" />
        </View>
        <View style={isSideBySide && styles.column}>
          <TeamNameField label="Away team" setting="defaultAwayName" />
        </View>
      </View>
      <Text variant="caption" color="textSubdued">
        Every new match starts with these names.
      </Text>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
