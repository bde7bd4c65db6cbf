import { View } from 'react-native';

import { controlSize, radius, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import { FieldFrame, type FieldProps } from './field-frame';
import { Icon } from './icon';
import { Touchable } from './touchable';

type Props<Value> = FieldProps & {
  options: readonly { value: Value; label: string }[];
  selectedValues: readonly Value[];
  onToggle: (value: Value) => void;
  isMultiple?: boolean;
};

export function ChoiceChips<Value extends string | number>({
  options,
  selectedValues,
  onToggle,
  isMultiple,
  ...field
}: Props<Value>) {
  const styles = useStyles();
  return (
    <FieldFrame {...field}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={field.label} style={styles.list}>
        {options.map(({ value, label }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Touchable
              key={value}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onToggle(value)}
              style={[styles.chip, isSelected && styles.selected]}
            >
              {isMultiple && isSelected && <Icon name="check" size={16} color="onAccent" />}
              <AppText variant="label" color={isSelected ? 'onAccent' : 'textPrimary'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: controlSize.small,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.accent },
}));
