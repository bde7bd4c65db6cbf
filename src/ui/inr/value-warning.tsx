import { getValueWarning } from '@/models/inr-confirmations';
import { Banner } from '@/ui/primitives/banner';

export function ValueWarning({ value }: { value: number }) {
  const warning = getValueWarning(value);
  return warning && <Banner tone="warning" {...warning} />;
}
