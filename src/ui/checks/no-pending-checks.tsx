import { StateMessage } from '@/ui/primitives/state-message';

type Props = { isOnDuty: boolean; onOpenSettings: () => void };

export function NoPendingChecks({ isOnDuty, onOpenSettings }: Props) {
  return isOnDuty ? (
    <StateMessage
      illustration="checks"
      title="No checks waiting"
      message="When a colleague asks you to check a high-risk dose, it appears here."
    />
  ) : (
    <StateMessage
      illustration="offDuty"
      title="You are off duty"
      message="Colleagues can ask you for a double check only while you are on duty."
      action={{ label: 'Open Settings', onPress: onOpenSettings }}
    />
  );
}
