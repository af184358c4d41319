import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHasSideActions } from '../../components/squad/ActionScreen';
import { Text, TextField, useIsKeyboardVisible, useWindowLayout } from '../../design-system';
import { LIST_TOO_LONG_ERROR, MAX_LIST_LENGTH } from '../../domain/squad/paste/parseSquadList';

const EXAMPLE_LIST = 'For example:\n7 Zoë Martin\n10 Ana de la Cruz\n1 Kai O’Neil';
const MIN_INPUT_HEIGHT = 92;

interface ListInputProps {
  text: string;
  error: string | null;
  onChangeText(text: string): void;
  onError(error: string): void;
}

export function PasteInstructions(): ReactElement {
  return (
    <Text color="textSubdued">
      Copy your players from a message or a spreadsheet, then touch and hold the box to paste.
      Numbers are optional, and you check the list before anything is saved.
    </Text>
  );
}

/** The field that a list is pasted into. It refuses an oversized paste and keeps its text. */
export function ListInput({ text, error, onChangeText, onError }: ListInputProps): ReactElement {
  const { height: windowHeight, isTablet } = useWindowLayout();
  const hasSideActions = useHasSideActions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [refusalCount, setRefusalCount] = useState(0);
  // A long list scrolls inside the field, so that the error beneath it stays in view.
  const heightRatio = isTablet || hasSideActions ? 0.55 : 0.4;
  const height = Math.max(MIN_INPUT_HEIGHT, windowHeight * (isKeyboardVisible ? 0.2 : heightRatio));

  function changeText(nextText: string): void {
    if (nextText.length > MAX_LIST_LENGTH) {
      setRefusalCount(refusalCount + 1);
      onError(LIST_TOO_LONG_ERROR);
    } else {
      onChangeText(nextText);
    }
  }

  return (
    <>
      <TextField
        // A new key remounts the field, which discards the refused text.
        key={refusalCount}
        label="Your list"
        value={text}
        error={error}
        placeholder={EXAMPLE_LIST}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        testID="squad-import-input"
        inputStyle={[styles.input, { height }]}
        onChangeText={changeText}
      />
      {!hasSideActions && <PasteInstructions />}
    </>
  );
}

const styles = StyleSheet.create({ input: { lineHeight: 24 } });
