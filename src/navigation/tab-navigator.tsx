import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { LogScreen } from '@/features/log/screens/log-screen';
import { OneRepMaxScreen } from '@/features/one-rep-max/screens/one-rep-max-screen';
import { PlatesScreen } from '@/features/plates/screens/plates-screen';
import { RestEndMark } from '@/features/rest-timer/components/rest-end-mark';
import { RestTimer } from '@/features/rest-timer/components/rest-timer';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';
import { WarmupScreen } from '@/features/warmup/screens/warmup-screen';
import { useLocale } from '@/i18n/locale';
import type { TabParamList } from '@/lib/routes';
import { TabHeader } from '@/navigation/tab-header';
import { RADIUS } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/theme';
import { FONT_FAMILY } from '@/theme/typography';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;
/** A label with more characters, such as "Налаштування", gets a wider tab. */
const STANDARD_LABEL_LENGTH = 8;

const CALCULATOR_TABS: (keyof TabParamList)[] = [
  'OneRepMax',
  'Plates',
  'Warmup'
];

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  OneRepMax: Calculator,
  Plates: Dumbbell,
  Warmup: Flame,
  Log: NotebookText,
  Settings
};

export function TabNavigator(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { tabs } = useLocale().messages.common;

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        title: tabs[route.name],
        header: () => (
          <TabHeader title={tabs[route.name]}>
            {CALCULATOR_TABS.includes(route.name) ? (
              <RestTimer />
            ) : (
              <RestEndMark />
            )}
          </TabHeader>
        ),
        // Without it, iOS appends an English "tab, 1 of 5".
        tabBarAccessibilityLabel: tabs[route.name],
        tabBarAllowFontScaling: false,
        tabBarIcon: ({ focused }) => (
          <View style={[styles.iconPill, focused && styles.activeIconPill]}>
            <Icon
              icon={TAB_ICONS[route.name]}
              color={focused ? 'accentText' : 'mutedText'}
            />
          </View>
        ),
        tabBarIconStyle: styles.iconPill,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarItemStyle: {
          flex: Math.max(tabs[route.name].length, STANDARD_LABEL_LENGTH)
        },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom }
      })}
    >
      <Tab.Screen name="OneRepMax" component={OneRepMaxScreen} />
      <Tab.Screen name="Plates" component={PlatesScreen} />
      <Tab.Screen name="Warmup" component={WarmupScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createStylesHook(colors => ({
  iconPill: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill
  },
  activeIconPill: { backgroundColor: colors.accentTint },
  label: {
    // On a narrow phone the label needs the tab's padding too.
    maxWidth: '125%',
    marginHorizontal: -5,
    marginTop: 2,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 11,
    fontWeight: 'normal',
    lineHeight: 16
  }
}));
