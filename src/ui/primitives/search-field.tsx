import { use, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme } from '@/ui/tokens/theme';

import { useFieldStyles } from './field-styles';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputActivityContext } from './input-activity';
import { useIsNarrow } from './use-is-narrow';

type Props = { value: string; onChangeText: (text: string) => void; label: string };

export function SearchField({ value, onChangeText, label }: Props) {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const isNarrow = useIsNarrow();
  const reportInput = use(InputActivityContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        // A placeholder cannot wrap.
        placeholder={isNarrow ? 'Search' : label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        value={value}
        onChange={reportInput}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={fieldStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 0 } });
