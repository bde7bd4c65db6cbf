import { Chip } from '@/ui/primitives/chip';

export function AllergyChip({ allergies }: { allergies: readonly string[] | null }) {
  if (allergies === null) return <Chip tone="warning" icon="info" label="Allergies not recorded" />;
  if (allergies.length === 0)
    return <Chip tone="neutral" icon="check" label="No known allergies" />;
  const prefix = allergies.length === 1 ? 'Allergy' : 'Allergies';
  return <Chip tone="danger" icon="warning" label={`${prefix}: ${allergies.join(', ')}`} />;
}
