import type { AttentionItem } from '@/models/attention';
import { formatAttentionCount, formatAttentionKinds } from '@/models/attention-text';
import { Banner } from '@/ui/primitives/banner';

type Props = {
  teams: { id: string; name: string; items: AttentionItem[] }[];
  onSelect: (teamId: string) => void;
};

/** What needs attention in the user's teams other than the selected one. */
export function OtherTeamBanners({ teams, onSelect }: Props) {
  return teams.map(({ id, name, items }) => (
    <Banner
      key={id}
      tone="danger"
      title={`${name}: ${formatAttentionCount(items.length)}`}
      message={formatAttentionKinds(items)}
      onPress={() => onSelect(id)}
    />
  ));
}
