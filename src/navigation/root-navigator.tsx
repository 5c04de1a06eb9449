import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ImportScreen } from '@/features/backup/screens/import-screen';
import { EditEntryScreen } from '@/features/log/screens/edit-entry-screen';
import { PlateInventoryScreen } from '@/features/plates/screens/plate-inventory-screen';
import { ExerciseProgressScreen } from '@/features/progress/screens/exercise-progress-screen';
import { RenameExerciseScreen } from '@/features/progress/screens/rename-exercise-screen';
import { useLocale } from '@/i18n/locale';
import type { StackParamList } from '@/lib/routes';
import { TabNavigator } from '@/navigation/tab-navigator';
import { useTheme, type Theme } from '@/theme/theme';
import { TEXT_STYLES } from '@/theme/typography';

const Stack = createNativeStackNavigator<StackParamList>();

function createNavigationTheme({
  colorScheme,
  colors
}: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.accent
    }
  };
}

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const { messages } = useLocale();
  const { fontFamily, fontSize } = TEXT_STYLES.subheading;

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          headerBackTitle: messages.common.back,
          headerShadowVisible: false,
          headerStyle: { backgroundColor: theme.colors.background },
          headerTintColor: theme.colors.text,
          headerTitleStyle: { fontFamily, fontSize }
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false }}
        />
        <Stack.Screen
          name="EditEntry"
          component={EditEntryScreen}
          options={{ title: messages.log.editTitle }}
        />
        <Stack.Screen
          name="PlateInventory"
          component={PlateInventoryScreen}
          options={{ title: messages.plates.inventoryTitle }}
        />
        <Stack.Screen
          name="ExerciseProgress"
          component={ExerciseProgressScreen}
          options={{
            title: messages.progress.title,
            // From iOS 26 a right swipe anywhere goes back, which conflicts with scrubbing.
            fullScreenGestureEnabled: false
          }}
        />
        <Stack.Screen
          name="RenameExercise"
          component={RenameExerciseScreen}
          options={{ title: messages.progress.renameTitle }}
        />
        <Stack.Screen
          name="Import"
          component={ImportScreen}
          options={{ title: messages.backup.importTitle }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
