import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ActionScreen, useHasSideActions } from '../../components/squad/ActionScreen';
import {
  Button,
  DISCARD_CHANGES_REQUEST,
  DoubleTapGuard,
  Header,
  SaveButton,
  showToast,
  useConfirmation,
} from '../../design-system';
import type { ImportRow } from '../../domain/squad/paste/importRow';
import { parseSquadList } from '../../domain/squad/paste/parseSquadList';
import {
  applyImport,
  countReviews,
  reviewImport,
  type RowReview,
} from '../../domain/squad/paste/reviewImport';
import { restoreFormerIds } from '../../domain/squad/restoreFormerIds';
import { formatCount } from '../../domain/text/text';
import { useServices } from '../../services/ServicesContext';
import { useAppStores } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { ImportPreview } from './ImportPreview';
import { ListInput, PasteInstructions } from './ListInput';

type Step = 'input' | 'preview' | 'saved';

function getSaveLabel(reviews: RowReview[]): string {
  const addedCount = countReviews(reviews, 'added');
  const renumberedCount = countReviews(reviews, 'renumbered');
  if (renumberedCount > 0) {
    return `Save ${formatCount(addedCount + renumberedCount, 'player')}`;
  }
  return addedCount > 0 ? `Add ${formatCount(addedCount, 'player')}` : 'Done, nothing to add';
}

export function SquadImportScreen({ navigation }: ScreenProps<'SquadImport'>): ReactElement {
  const { idGenerator } = useServices();
  const requestConfirmation = useConfirmation();
  const hasSideActions = useHasSideActions();
  const { matchStore, squadStore } = useAppStores();
  // A snapshot, so that the preview does not change while the screen closes after saving.
  const [players] = useState(() => squadStore.getState().record.players);
  const [step, setStep] = useState<Step>('input');
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  // The rows keep the user's corrections until the text changes.
  const [rows, setRows] = useState<ImportRow[] | null>(null);
  const hasText = text.trim() !== '';

  usePreventRemove(hasText && step !== 'saved', async ({ data }) => {
    if (step === 'preview') {
      setStep('input');
    } else if (await requestConfirmation(DISCARD_CHANGES_REQUEST)) {
      navigation.dispatch(data.action);
    }
  });

  // The screen can close only after usePreventRemove has rendered with the saved step.
  useEffect(() => {
    if (step === 'saved') {
      navigation.goBack();
    }
  }, [step, navigation]);

  function changeText(nextText: string): void {
    setText(nextText);
    setRows(null);
    setError(null);
  }

  function showPreview(): void {
    const result = parseSquadList(text);
    setError(result.error);
    if (result.value !== null) {
      Keyboard.dismiss();
      setRows(rows ?? result.value);
      setStep('preview');
    }
  }

  async function savePlayers(reviews: RowReview[]): Promise<void> {
    setStep('saved');
    const importedPlayers = applyImport(players, reviews, () => idGenerator.createId());
    if (importedPlayers === players) {
      return;
    }
    const matches = [...matchStore.getState().matchesById.values()];
    const nextPlayers = restoreFormerIds(importedPlayers, players, matches);
    if (await squadStore.getState().updateRecord({ players: nextPlayers })) {
      showToast({ tone: 'success', message: 'Squad updated' });
    }
  }

  const header = <Header title="Paste a list" onBack={navigation.goBack} />;
  if (step === 'input' || rows === null) {
    const previewButton = <Button label="Preview" isDisabled={!hasText} onPress={showPreview} />;
    return (
      <>
        <ActionScreen
          key="input"
          header={header}
          intro={hasSideActions && <PasteInstructions />}
          actions={previewButton}
        >
          <ListInput text={text} error={error} onChangeText={changeText} onError={setError} />
        </ActionScreen>
        <DoubleTapGuard contentKey="input" />
      </>
    );
  }

  const reviews = reviewImport(rows, players);
  const invalidCount = countReviews(reviews, 'invalid');
  // While its label is an instruction, the button has no tick.
  const SubmitButton = invalidCount > 0 ? Button : SaveButton;
  const saveButton = (
    <SubmitButton
      label={
        invalidCount > 0 ? `${formatCount(invalidCount, 'row')} to fix` : getSaveLabel(reviews)
      }
      isDisabled={invalidCount > 0}
      testID="squad-import-save"
      onPress={() => savePlayers(reviews)}
    />
  );
  return (
    <>
      <ActionScreen key="preview" header={header} actions={saveButton}>
        <ImportPreview reviews={reviews} squadPlayers={players} onChangeRows={setRows} />
      </ActionScreen>
      <DoubleTapGuard contentKey="preview" />
    </>
  );
}
