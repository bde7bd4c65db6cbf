import { type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/ui/tokens/theme';
import { textStyles } from '@/ui/tokens/typography';

import { AppText } from './app-text';
import { FieldFrame, type FieldProps } from './field-frame';
import { useFieldStyles } from './field-styles';
import { InputActivityContext } from './input-activity';

type Props = FieldProps &
  Omit<TextInputProps, 'style' | 'value'> & {
    value: string;
    /** Shows a counter. Longer text is kept, so that pasting loses nothing; the form refuses it. */
    maxCharacters?: number;
    /** Shown between the label and the input. */
    suggestions?: ReactNode;
    suffix?: string;
    isLarge?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  requirement,
  hint,
  error,
  maxCharacters,
  suggestions,
  suffix,
  isLarge,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const reportInput = use(InputActivityContext);
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxCharacters ? `${[...inputProps.value].length}/${maxCharacters}` : undefined;

  return (
    <FieldFrame label={label} requirement={requirement} hint={hint} error={error} counter={counter}>
      {suggestions}
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, !!error && fieldStyles.invalid]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onChange={reportInput}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            inputProps.multiline && styles.multiline,
            isLarge && styles.large,
          ]}
          {...inputProps}
        />
        {!!suffix && <AppText color="textSecondary">{suffix}</AppText>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 84, maxHeight: 220, textAlignVertical: 'top' },
  large: { fontFamily: textStyles.display.fontFamily, fontSize: textStyles.display.fontSize },
});
