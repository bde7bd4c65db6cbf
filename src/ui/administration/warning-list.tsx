import type { SigningWarning } from '@/models/signing-warnings';
import { Banner } from '@/ui/primitives/banner';

export function WarningList({ warnings }: { warnings: SigningWarning[] }) {
  return warnings.map(({ title, message }) => (
    <Banner key={title} tone="warning" title={title} message={message} />
  ));
}
