import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  DISCARD_CHANGES_REQUEST,
  showToast,
  useChoice,
  useConfirmation,
} from '../../design-system';
import { isUnfinished } from '../../domain/match/match';
import { useReopenMatch } from '../shared/match/useReopenMatch';
import type { MatchForm } from './useMatchForm';

interface MatchActions {
  isSaving: boolean;
  /** Saves the form and closes the screen. After a failed write the screen stays open. */
  saveAndClose(): Promise<void>;
  /** Resumes an unfinished match, or reopens a finished one, in Match Day. */
  continueMatch(): Promise<void>;
}

export function useMatchActions(form: MatchForm): MatchActions {
  const navigation = useNavigation();
  const requestChoice = useChoice();
  const requestConfirmation = useConfirmation();
  const reopenMatch = useReopenMatch();
  const [isSaving, setIsSaving] = useState(false);

  async function saveAndClose(): Promise<void> {
    setIsSaving(true);
    const isSaved = await form.saveEdits();
    setIsSaving(false);
    if (isSaved) {
      showToast({ tone: 'success', message: 'Saved' });
    }
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  /** Resolves with null if the user keeps editing. Invalid edits can only be discarded. */
  async function requestSaveChoice(): Promise<'save' | 'discard' | null> {
    if (!form.isValid) {
      return (await requestConfirmation(DISCARD_CHANGES_REQUEST)) ? 'discard' : null;
    }
    return requestChoice({
      title: 'Save changes first?',
      message: form.removalNotice ?? undefined,
      options: [
        { value: 'save', label: 'Save changes', variant: 'primary' },
        { value: 'discard', label: 'Discard', variant: 'secondaryDestructive' },
      ],
      cancelLabel: DISCARD_CHANGES_REQUEST.cancelLabel,
    });
  }

  async function continueMatch(): Promise<void> {
    // Any remaining input, even one equal to the stored value, would override Match Day's changes.
    const choice = form.hasChanges ? await requestSaveChoice() : 'discard';
    if (choice === 'discard') {
      form.discardEdits();
    } else if (choice === null || !(await form.saveEdits())) {
      return;
    }
    if (isUnfinished(form.editedMatch)) {
      navigation.navigate('MatchDay');
    } else {
      await reopenMatch(form.editedMatch.id);
    }
  }

  return { isSaving, saveAndClose, continueMatch };
}
