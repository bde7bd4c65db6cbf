import { StyleSheet } from 'react-native';

import { controlSize, radius } from '@/ui/tokens/metrics';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
};

export function IconButton({ icon, accessibilityLabel, onPress, isDisabled }: Props) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: controlSize.small,
    height: controlSize.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
  },
  disabled: { opacity: 0.3 },
});
