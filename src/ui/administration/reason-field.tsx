import { NOT_GIVEN_REASON_LABELS } from '@/models/administration-status';
import type { NotGivenReason } from '@/models/api';
import { RadioList } from '@/ui/primitives/radio-list';

type Props = {
  value: NotGivenReason | null;
  error?: string;
  onChange: (reason: NotGivenReason) => void;
};

const options = Object.entries(NOT_GIVEN_REASON_LABELS).map(([value, label]) => ({
  value: value as NotGivenReason,
  label,
}));

export function ReasonField(props: Props) {
  return <RadioList label="Reason" requirement="required" options={options} {...props} />;
}
