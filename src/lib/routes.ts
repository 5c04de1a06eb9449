import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type NavigatorScreenParams
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps
} from '@react-navigation/native-stack';
import type { PickedFile } from '@/lib/device';

export type TabParamList = {
  OneRepMax: undefined;
  Plates: undefined;
  Warmup: { workingWeightKg: number } | undefined;
  Log: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlateInventory: undefined;
  EditEntry: { entryId: string };
  ExerciseProgress: { exerciseName: string };
  RenameExercise: { exerciseName: string };
  Import: { file: PickedFile };
};

export type TabScreenProps<Name extends keyof TabParamList> =
  BottomTabScreenProps<TabParamList, Name>;

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
