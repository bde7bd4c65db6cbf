import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { useAdministrationRecord } from '@/hooks/use-administration-record';
import { useGoBack } from '@/hooks/use-go-back';
import type { AdministrationRecord } from '@/models/administration-record';
import { RecordPlaceholder } from '@/ui/administration/record-placeholder';

type Props = { title: string; component: ComponentType<{ record: AdministrationRecord }> };

/** Renders `component` for the route's dose. The key keeps one dose's input from another's. */
export function RouteAdministration({ title, component: Component }: Props) {
  const params = useLocalSearchParams<{ patientId: string; administrationId: string }>();
  const state = useAdministrationRecord(params.patientId, params.administrationId);
  const goBack = useGoBack();

  if (state.kind !== 'ready')
    return <RecordPlaceholder title={title} state={state} onBack={goBack} />;
  return <Component key={state.administration.id} record={state} />;
}
