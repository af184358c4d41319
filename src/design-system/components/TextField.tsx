import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';
import { useFieldBoxStyle } from '../hooks/useFieldBoxStyle';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { createThemedStyles } from '../themes/createThemedStyles';
import { useTheme } from '../themes/ThemeProvider';
import { spacing } from '../tokens/metrics';
import { fontFamilies, maxFontScales } from '../tokens/typography';
import { Field, type FieldProps } from './Field';

interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'children' | 'maxLength'>, Omit<FieldProps, 'children'> {
  /** The accessible name, and the visible label unless isLabelHidden is set. */
  label: string;
  isLabelHidden?: boolean;
  value: string;
  onChangeText(text: string): void;
  icon?: IconName;
  /** Drawn inside the box after the text, for example a clear button. */
  trailing?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  detail,
  error,
  style,
  value,
  onChangeText,
  icon,
  trailing,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ error, isFocused, isLabelHidden });

  // Inside an Overlay, value arrives one commit after the keystroke, and TextInput would restore
  // the previous text and move the cursor. It therefore shows the typed text until value changes.
  const [input, setInput] = useState({ value, text: value });
  if (input.value !== value) {
    setInput({ value, text: value });
  }

  return (
    <Field label={isLabelHidden ? undefined : label} detail={detail} error={error} style={style}>
      <View style={boxStyle}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="textSubdued" />
          </View>
        )}
        <TextInput
          aria-label={label}
          value={input.text}
          disableFullscreenUI
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScales.body}
          placeholderTextColor={colors.textSubdued}
          cursorColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          onChangeText={text => {
            setInput({ value, text });
            onChangeText(text);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

/** A TextField for a whole number, which typing replaces. */
export function NumberField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="numeric" selectTextOnFocus {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  icon: { paddingLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.semiBold,
    fontSize: 17,
    color: colors.text,
  },
  multilineInput: { minHeight: 92, textAlignVertical: 'top', fontFamily: fontFamilies.medium },
}));
