import { useState } from 'react';

import type { Advice } from '@/models/api';
import { formatInr } from '@/models/dose-format';
import { formatDateAndTime, type ZonedNow } from '@/models/time';
import { PagedRows } from '@/ui/inr/paged-rows';
import { Banner } from '@/ui/primitives/banner';
import { Column } from '@/ui/primitives/flex';
import { ListRow } from '@/ui/primitives/list-row';
import { SectionHeading } from '@/ui/primitives/section-heading';
import { SkeletonList } from '@/ui/primitives/skeleton-list';

import { EarlierAdviceSheet } from './earlier-advice-sheet';

type EarlierAdviceState =
  | { kind: 'loading' | 'offline' }
  | { kind: 'failed'; retry: () => void }
  | { kind: 'loaded'; advice: Advice[] };

function AdviceList({ adviceList, clock }: { adviceList: Advice[]; clock: ZonedNow }) {
  const [sheet, setSheet] = useState<{ advice: Advice; isVisible: boolean }>();
  return (
    <>
      <PagedRows
        items={adviceList}
        moreLabel="Show more advice"
        renderItem={(advice) => (
          <ListRow
            key={advice.id}
            title={formatDateAndTime(advice.issuedAt, clock)}
            subtitle={`For INR ${formatInr(advice.inrValue)} · ${advice.isMeasurementRetracted ? 'value retracted' : 'replaced'}`}
            onPress={() => setSheet({ advice, isVisible: true })}
          />
        )}
      />
      {sheet && (
        <EarlierAdviceSheet
          {...sheet}
          clock={clock}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}

export function EarlierAdvice({ state, clock }: { state: EarlierAdviceState; clock: ZonedNow }) {
  if (state.kind === 'loaded' && state.advice.length === 0) return null;
  return (
    <Column>
      <SectionHeading title="Earlier advice" />
      {state.kind === 'loading' && (
        <SkeletonList accessibilityLabel="Loading earlier advice" rowCount={2} />
      )}
      {state.kind === 'offline' && (
        <Banner tone="neutral" icon="offline" title="Earlier advice needs a connection." />
      )}
      {state.kind === 'failed' && (
        <Banner
          tone="warning"
          title="Earlier advice could not be loaded."
          action={{
            label: 'Try again',
            accessibilityLabel: 'Try again to load earlier advice',
            onPress: state.retry,
          }}
        />
      )}
      {state.kind === 'loaded' && <AdviceList adviceList={state.advice} clock={clock} />}
    </Column>
  );
}
