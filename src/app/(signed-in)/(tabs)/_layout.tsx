import { Tabs } from 'expo-router/js-tabs';

import { usePendingCheckCount } from '@/hooks/use-pending-check-count';
import { getTabOptions, useTabBarOptions } from '@/ui/navigation/tab-options';

export default function TabsLayout() {
  const tabBarOptions = useTabBarOptions();
  const pendingCheckCount = usePendingCheckCount();
  return (
    <Tabs screenOptions={tabBarOptions}>
      <Tabs.Screen name="patients" options={getTabOptions('Patients', 'patients')} />
      <Tabs.Screen name="round" options={getTabOptions('Round', 'round')} />
      <Tabs.Screen name="checks" options={getTabOptions('Checks', 'checks', pendingCheckCount)} />
      <Tabs.Screen name="settings" options={getTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}
