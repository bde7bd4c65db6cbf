import { Switch } from 'react-native';

import { lightColors } from '@/ui/tokens/colors';
import { useTheme } from '@/ui/tokens/theme';

import { ListRow } from './list-row';

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({ label, description, value, onChange, isDisabled }: Props) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          // The native Switch does not map aria-label, as View does.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={lightColors.surface}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
