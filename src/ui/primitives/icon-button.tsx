import { controlSize, radius } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  isFilled?: boolean;
};

export function IconButton({ icon, accessibilityLabel, onPress, isDisabled, isFilled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={isFilled ? 20 : 24} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: controlSize.small,
    height: controlSize.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
  },
  filled: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: 0.3 },
}));
