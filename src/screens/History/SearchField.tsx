import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton, TextField } from '../../design-system';

interface SearchFieldProps {
  label: string;
  query: string;
  style?: StyleProp<ViewStyle>;
  onChange(query: string): void;
}

export function SearchField({ label, query, style, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={query}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
        )
      }
      style={style}
      onChangeText={onChange}
    />
  );
}
