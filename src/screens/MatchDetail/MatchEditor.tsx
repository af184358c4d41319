import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Header,
  IconButton,
  ListGroup,
  ListRow,
  SaveButton,
  Screen,
  sizes,
  spacing,
  useWindowLayout,
} from '../../design-system';
import { isUnfinished } from '../../domain/match/match';
import type { Match } from '../../domain/match/schema';
import { EditableTimeline } from '../shared/match/EditableTimeline';
import { useDeleteMatch } from '../shared/match/useDeleteMatch';
import { useDiscardConfirmation } from '../shared/useDiscardConfirmation';
import { MatchFields } from './MatchFields';
import { MatchSummary } from './MatchSummary';
import { MinutesPlayed } from './MinutesPlayed';
import { ShareResultSheet } from './ShareResultSheet';
import { useMatchActions } from './useMatchActions';
import { useMatchForm } from './useMatchForm';

const MIN_TWO_COLUMN_WIDTH = 740;

export function MatchEditor({ match }: { match: Match }): ReactElement {
  const navigation = useNavigation();
  const { width, isLandscape, isShort } = useWindowLayout();
  const form = useMatchForm(match);
  const { isSaving, saveAndClose, continueMatch } = useMatchActions(form);
  const deleteMatch = useDeleteMatch();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  useDiscardConfirmation(form.hasChanges, form.discardEdits);

  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const columnStyle = [styles.column, hasTwoColumns && styles.halfColumn];
  // On a phone in landscape, Save is in the header: a footer and the keyboard would hide the fields.
  const isLandscapePhone = isLandscape && isShort;

  const saveButton = (
    <SaveButton
      size={isLandscapePhone ? 'small' : 'medium'}
      isDisabled={!form.isValid}
      isBusy={isSaving}
      testID="match-save"
      onPress={saveAndClose}
    />
  );

  const actionList = (
    <ListGroup>
      {!isUnfinished(match) && (
        <ListRow label="Reopen match" icon="reset" onPress={continueMatch} />
      )}
      <ListRow label="Delete" icon="delete" isDestructive onPress={() => deleteMatch(match)} />
    </ListGroup>
  );

  return (
    <Screen
      isScrollable
      maxWidth={hasTwoColumns ? sizes.wideContentWidth : sizes.contentWidth}
      header={
        <Header title="Match" onBack={navigation.goBack}>
          <IconButton
            icon="share"
            label="Share"
            isDisabled={!form.isValid}
            onPress={() => setIsShareSheetOpen(true)}
          />
          {isLandscapePhone && saveButton}
        </Header>
      }
      footer={!isLandscapePhone && saveButton}
    >
      {!isLandscapePhone && <MatchSummary match={form.editedMatch} />}
      <View style={[styles.columns, hasTwoColumns && styles.twoColumns]}>
        <View style={columnStyle}>
          {isLandscapePhone && <MatchSummary match={form.editedMatch} />}
          {isUnfinished(match) && (
            <Button label="Resume match" icon="play" variant="highlight" onPress={continueMatch} />
          )}
          <MatchFields form={form} />
          {hasTwoColumns && actionList}
        </View>
        <View style={columnStyle}>
          <EditableTimeline match={form.editedMatch} onChange={form.updateTimeline} />
          <MinutesPlayed match={form.editedMatch} />
          {!hasTwoColumns && actionList}
        </View>
      </View>
      {isShareSheetOpen && (
        <ShareResultSheet match={form.editedMatch} onClose={() => setIsShareSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.md },
  twoColumns: { flexDirection: 'row', gap: spacing.xl },
  column: { gap: spacing.md },
  halfColumn: { flex: 1 },
});
