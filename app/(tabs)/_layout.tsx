import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/shell/TabBar';
import { useShouldMountTabs } from '@/components/shell/useShouldMountTabs';

export default function TabsLayout() {
  if (!useShouldMountTabs()) return null;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
