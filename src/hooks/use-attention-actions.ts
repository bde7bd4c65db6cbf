import { router } from 'expo-router';
import { useState } from 'react';

import type { AttentionItem } from '@/models/attention';
import { type AttentionAction, getAttentionRoute } from '@/models/attention-actions';
import { createId } from '@/services/ids';

import { useEnqueueWrites } from './use-enqueue-writes';
import { usePhoneCall } from './use-phone-call';
import { useToast } from './use-toast';

export function useAttentionActions() {
  const enqueueWrites = useEnqueueWrites();
  const callNumber = usePhoneCall();
  const showToast = useToast();
  // Outlives `isVisible`, so that the sheet keeps its content while it closes.
  const [selectedItem, setSelectedItem] = useState<AttentionItem>();
  const [isVisible, setIsVisible] = useState(false);

  function onAcknowledge(item: AttentionItem) {
    setSelectedItem(item);
    setIsVisible(true);
  }

  async function onSave({ patient, kind, subjectId }: AttentionItem, note: string) {
    const body = { id: createId(), patientId: patient.id, kind, subjectId, note };
    if (!(await enqueueWrites([{ kind: 'acknowledge', patientId: patient.id, body }]))) return;
    setIsVisible(false);
    showToast('Acknowledged');
  }

  const handlers = {
    onOpen: (item: AttentionItem) => router.push(getAttentionRoute(item)),
    onAction: (action: AttentionAction) =>
      'phone' in action ? callNumber(action.phone) : router.push(action.route),
    onAcknowledge,
  };
  const onClose = () => setIsVisible(false);
  return { handlers, sheet: selectedItem && { item: selectedItem, isVisible, onSave, onClose } };
}
