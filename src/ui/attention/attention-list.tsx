import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AttentionItem, getAttentionKey, type HandoverNote } from '@/models/attention';
import { Column } from '@/ui/primitives/flex';
import type { Refresh } from '@/ui/primitives/screen-content';
import { ScreenList } from '@/ui/primitives/screen-list';
import { SectionHeading } from '@/ui/primitives/section-heading';
import { spacing } from '@/ui/tokens/metrics';

import { AttentionCard } from './attention-card';
import { HandoverNoteCard } from './handover-note-card';

type Props = PropsWithChildren<
  Omit<ComponentProps<typeof AttentionCard>, 'item'> & {
    items: AttentionItem[];
    notes: HandoverNote[];
    refresh: Refresh;
  }
>;

/** The open items and then the handover notes. `children` scroll above them. */
export function AttentionList({ items, notes, refresh, children, ...cardProps }: Props) {
  function renderEntry(entry: AttentionItem | HandoverNote) {
    if (!('acknowledgement' in entry)) return <AttentionCard {...cardProps} item={entry} />;
    return (
      <>
        {entry === notes[0] && <SectionHeading title="Handover notes" detail="Last 24 hours" />}
        <HandoverNoteCard note={entry} clock={cardProps.clock} onOpen={cardProps.onOpen} />
      </>
    );
  }

  return (
    <ScreenList
      data={[...items, ...notes]}
      keyExtractor={(entry) =>
        'acknowledgement' in entry ? entry.acknowledgement.id : getAttentionKey(entry)
      }
      refresh={refresh}
      renderItem={({ item }) => <View style={styles.entry}>{renderEntry(item)}</View>}
      ListHeaderComponent={<Column>{children}</Column>}
    />
  );
}

const styles = StyleSheet.create({ entry: { gap: spacing.md, paddingTop: spacing.md } });
