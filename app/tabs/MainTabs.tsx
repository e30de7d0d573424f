import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { HomeScreen } from '@/app/tabs/HomeScreen';
import { NoticesScreen } from '@/app/tabs/NoticesScreen';
import { ProfileScreen } from '@/app/tabs/ProfileScreen';
import { createTabIcon, FloatingTabBar } from '@/components/ui/FloatingTabBar';
import { useMemberships } from '@/hooks/useMemberships';
import { useUnreadNotices } from '@/hooks/useUnreadNotices';
import type { MainTabParams } from '@/types/routes';

const Tabs = createBottomTabNavigator<MainTabParams>();

export function MainTabs() {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotices(useMemberships().data ?? []).length;

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{
          title: t('profile.homeTab'),
          tabBarIcon: createTabIcon('home'),
        }}
      />
      <Tabs.Screen
        name="Notices"
        component={NoticesScreen}
        options={{
          title: t('notices.title'),
          tabBarIcon: createTabIcon('bell'),
          tabBarBadge: unreadCount > 0 ? unreadCount : undefined,
        }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{
          title: t('profile.title'),
          tabBarIcon: createTabIcon('user'),
        }}
      />
    </Tabs.Navigator>
  );
}
