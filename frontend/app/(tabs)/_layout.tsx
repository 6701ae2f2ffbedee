import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library-big';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SyncIndicator from '@/components/sync/SyncIndicator';
import { PALETTE } from '@/constants/Theme';
import { useIsShort } from '@/hooks/useIsShort';

const TABS = [
  { route: 'index', name: 'home', Glyph: House },
  { route: 'library', name: 'library', Glyph: Library },
  { route: 'plan', name: 'plan', Glyph: CalendarDays },
  { route: 'history', name: 'history', Glyph: History },
  { route: 'account', name: 'account', Glyph: User },
] as const;

const renderTabBar = (props: BottomTabBarProps) => (
  <>
    <SyncIndicator />
    <BottomTabBar {...props} />
  </>
);

export default function TabsLayout() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const height = useIsShort() ? 46 : 60;
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarActiveTintColor: PALETTE.sky,
    tabBarInactiveTintColor: PALETTE.muted,
    tabBarStyle: { height: height + bottom },
    // The bar's own face differs from that of all other text on some desktops.
    tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, fontWeight: '700' },
  };
  return (
    <Tabs screenOptions={options} tabBar={renderTabBar}>
      {TABS.map(({ route, name, Glyph }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ color }) => <Glyph color={color} size={22} strokeWidth={2.5} />,
          }}
        />
      ))}
    </Tabs>
  );
}
