import { View } from 'react-native';

import { controlSize, radius, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

export type ChipGroupProps<Value> = {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValues: readonly Value[];
  onToggle: (value: Value) => void;
  isMultiple?: boolean;
};

export function ChipGroup<Value extends string | number>({
  options,
  selectedValues,
  onToggle,
  isMultiple,
  label,
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.list}>
      {options.map(({ value, label: optionLabel }) => {
        const isSelected = selectedValues.includes(value);
        const color = isSelected ? 'onAccent' : 'textPrimary';
        return (
          <Touchable
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-label={optionLabel}
            aria-checked={isSelected}
            onPress={() => onToggle(value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            {/* Both states have an icon, so that a tap does not move the other chips. */}
            {isMultiple && <Icon name={isSelected ? 'check' : 'add'} size={16} color={color} />}
            <AppText variant="label" color={color}>
              {optionLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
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
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.accent },
}));
