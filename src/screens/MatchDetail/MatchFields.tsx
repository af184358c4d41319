import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, spacing, TextField, useWindowLayout } from '../../design-system';
import { NOTES_MAX_LENGTH } from '../../domain/match/schema';
import { countCharacters } from '../../domain/text/text';
import { ClockField } from './ClockField';
import { DateField } from './DateField';
import { TeamFields } from './TeamFields';
import type { MatchForm } from './useMatchForm';

const CLOCK_FIELD_WIDTH = 72;
const DATE_FIELD_WIDTH = 156;

export function MatchFields({ form }: { form: MatchForm }): ReactElement {
  const { fontScale, isTablet } = useWindowLayout();
  const notes = form.inputs.notes ?? form.editedMatch.notes;
  // The date wraps onto its own line when the row is narrow or the text is large.
  const clockStyle = [styles.growingField, { flexBasis: CLOCK_FIELD_WIDTH * fontScale }];
  const dateStyle = [styles.growingField, { flexBasis: DATE_FIELD_WIDTH * fontScale }];

  return (
    <>
      <TeamFields team="home" form={form} />
      <TeamFields team="away" form={form} />
      {form.removalNotice && <Notice message={form.removalNotice} />}
      <View style={styles.timeRow}>
        <ClockField name="minutes" form={form} style={clockStyle} />
        <ClockField name="seconds" form={form} style={clockStyle} />
        <DateField form={form} style={dateStyle} />
      </View>
      <TextField
        label="Notes"
        detail={`${countCharacters(notes)} / ${NOTES_MAX_LENGTH}`}
        placeholder="What went well? What needs work?"
        value={notes}
        error={form.errors.notes}
        multiline
        inputStyle={isTablet && styles.tabletNotes}
        onChangeText={text => form.setInput('notes', text)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  timeRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  tabletNotes: { minHeight: 280 },
  growingField: { flexGrow: 1, flexShrink: 1 },
});
