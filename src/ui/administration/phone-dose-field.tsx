import { TextField } from '@/ui/primitives/text-field';

type Props = { value: string; error?: string; onChange: (value: string) => void };

/** The anticoagulant dose on a day that no advice covers. */
export function PhoneDoseField({ value, error, onChange }: Props) {
  return (
    <TextField
      label="Dose advised by phone"
      requirement="required"
      keyboardType="decimal-pad"
      suffix="mg"
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}
