import type { Badge } from '@/models/badge';

import { Chip } from './chip';
import { Row } from './flex';

export function ChipList({ badges }: { badges: readonly Badge[] }) {
  if (badges.length === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {badges.map((badge) => (
        <Chip key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
