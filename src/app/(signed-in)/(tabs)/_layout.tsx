import { Tabs } from 'expo-router/js-tabs';

import { useAttention } from '@/hooks/use-attention';
import { usePendingCheckCount } from '@/hooks/use-pending-check-count';
import { formatAttentionCount } from '@/models/attention-text';
import { useTabBarOptions, useTabOptions } from '@/ui/navigation/tab-options';

export default function TabsLayout() {
  const attentionCount = useAttention().items.length;
  const checkCount = usePendingCheckCount();
  const roundBadge = {
    count: attentionCount,
    label: formatAttentionCount(attentionCount),
    isUrgent: true,
  };
  const checksBadge = { count: checkCount, label: `${checkCount} waiting` };
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="patients" options={useTabOptions('Patients', 'patients')} />
      <Tabs.Screen name="round" options={useTabOptions('Round', 'round', roundBadge)} />
      <Tabs.Screen name="checks" options={useTabOptions('Checks', 'checks', checksBadge)} />
      <Tabs.Screen name="settings" options={useTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}
