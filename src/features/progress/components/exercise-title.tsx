import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { isUnnamedExercise } from '@/domain/exercise-name';
import { useLocale } from '@/i18n/locale';
import { useStackNavigation } from '@/lib/routes';
import { SPACE } from '@/theme/metrics';

export function ExerciseTitle({
  exerciseName
}: {
  exerciseName: string;
}): ReactNode {
  const { messages, formatExerciseName } = useLocale();
  const navigation = useStackNavigation();

  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant="heading" style={styles.name}>
          {formatExerciseName(exerciseName)}
        </Text>
        <IconButton
          icon={Pencil}
          variant="plain"
          accessibilityLabel={messages.progress.rename}
          onPress={() =>
            navigation.navigate('RenameExercise', { exerciseName })
          }
        />
      </View>
      {isUnnamedExercise(exerciseName) && (
        <Text variant="caption" color="mutedText">
          {messages.progress.unnamedNote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gutter, so the icon aligns with the cards' edge.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md },
  name: { flex: 1 }
});
