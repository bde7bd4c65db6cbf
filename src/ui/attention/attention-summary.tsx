import type { AttentionItem, HandoverNote } from '@/models/attention';
import { formatAttentionCount, formatAttentionKinds } from '@/models/attention-text';
import { formatCount } from '@/models/dose-format';
import { Banner } from '@/ui/primitives/banner';

type Props = { items: AttentionItem[]; notes: HandoverNote[]; onPress: () => void };

export function AttentionSummary({ items, notes, onPress }: Props) {
  if (items.length > 0) {
    return (
      <Banner
        tone="danger"
        title={formatAttentionCount(items.length)}
        message={formatAttentionKinds(items)}
        onPress={onPress}
      />
    );
  }
  if (notes.length === 0) return null;
  return (
    <Banner
      tone="neutral"
      icon="instructions"
      title={formatCount(notes.length, 'handover note')}
      message="Nothing needs attention now."
      onPress={onPress}
    />
  );
}
