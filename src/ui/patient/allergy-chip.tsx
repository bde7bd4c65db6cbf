import { getAllergyBadge } from '@/models/allergies';
import { Chip } from '@/ui/primitives/chip';

export function AllergyChip({ allergies }: { allergies: readonly string[] | null }) {
  return <Chip {...getAllergyBadge(allergies)} />;
}
