import type { Badge } from './badge';

/** Null means that nobody recorded the allergies, which is not the same as having none. */
export function getAllergyBadge(allergies: readonly string[] | null): Badge {
  if (allergies === null) return { label: 'Allergies not recorded', tone: 'warning', icon: 'info' };
  if (allergies.length === 0)
    return { label: 'No known allergies', tone: 'neutral', icon: 'check' };
  const prefix = allergies.length === 1 ? 'Allergy' : 'Allergies';
  return { label: `${prefix}: ${allergies.join(', ')}`, tone: 'danger', icon: 'warning' };
}
