import { AppText } from '@/ui/primitives/app-text';
import { Row } from '@/ui/primitives/flex';
import { IconButton } from '@/ui/primitives/icon-button';

type Props = {
  unit: 'week' | 'month';
  label: string;
  onPrevious: () => void;
  /** Undefined at the latest period. */
  onNext: (() => void) | undefined;
};

export function PeriodStepper({ unit, label, onPrevious, onNext }: Props) {
  return (
    <Row justify="space-between">
      <IconButton icon="back" accessibilityLabel={`Previous ${unit}`} onPress={onPrevious} />
      <AppText role="heading" aria-live="polite" variant="headline" align="center">
        {label}
      </AppText>
      <IconButton
        icon="forward"
        accessibilityLabel={`Next ${unit}`}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </Row>
  );
}
