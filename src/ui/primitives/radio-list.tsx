import { View } from 'react-native';

import { spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import { FieldFrame, type FieldProps } from './field-frame';
import { useFieldStyles } from './field-styles';
import { Column } from './flex';
import { Icon } from './icon';
import { Touchable } from './touchable';

type Props<Value> = FieldProps & {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function RadioList<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.list}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={[option.label, option.description].filter(Boolean).join(', ')}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                fieldStyles.box,
                styles.option,
                isSelected && styles.selected,
                !!field.error && fieldStyles.invalid,
              ]}
            >
              <Column gap="none" isFlexible>
                <AppText variant={isSelected ? 'label' : 'body'}>{option.label}</AppText>
                {!!option.description && (
                  <AppText variant="caption" color="textSecondary">
                    {option.description}
                  </AppText>
                )}
              </Column>
              <Icon
                name={isSelected ? 'selected' : 'unselected'}
                size={22}
                color={isSelected ? 'accent' : 'outline'}
              />
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  option: { paddingVertical: spacing.md },
  selected: { backgroundColor: colors.accentContainer },
}));
