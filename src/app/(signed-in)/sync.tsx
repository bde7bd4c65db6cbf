import { useRouter } from 'expo-router';

import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useGoBack } from '@/hooks/use-go-back';
import { useQueueItems } from '@/hooks/use-queue-items';
import { SyncView } from '@/ui/sync/sync-view';

export default function SyncRoute() {
  const router = useRouter();
  const goBack = useGoBack();
  const status = useConnectionStatus();
  const { items, unreadableEntryIds, acknowledge } = useQueueItems();
  return (
    <SyncView
      status={status}
      items={items}
      unreadableEntryIds={unreadableEntryIds}
      onAcknowledge={acknowledge}
      onOpen={(route) => router.push(route)}
      onBack={goBack}
    />
  );
}
