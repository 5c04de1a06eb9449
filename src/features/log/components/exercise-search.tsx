import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { MAX_EXERCISE_NAME_LENGTH } from '@/domain/exercise-name';
import { useLocale } from '@/i18n/locale';
import { useChangeAnnouncement } from '@/lib/use-announcement';
import { SPACE } from '@/theme/metrics';

interface ExerciseSearchProps {
  query: string;
  resultCount: number;
  isOpen: boolean;
  onChangeQuery: (query: string) => void;
  onOpen: () => void;
  onClose: () => void;
}

export function ExerciseSearch({
  query,
  resultCount,
  isOpen,
  onChangeQuery,
  onOpen,
  onClose
}: ExerciseSearchProps): ReactNode {
  const { progress } = useLocale().messages;
  useChangeAnnouncement(progress.exerciseCount(resultCount));

  return (
    <View>
      <View style={styles.bar}>
        {isOpen && (
          <IconButton
            icon={ArrowLeft}
            variant="plain"
            accessibilityLabel={progress.closeSearch}
            onPress={onClose}
          />
        )}
        <View style={styles.field}>
          <TextField
            label={progress.search}
            placeholder={progress.searchPlaceholder}
            maxLength={MAX_EXERCISE_NAME_LENGTH}
            returnKeyType="search"
            text={query}
            onChangeText={onChangeQuery}
            onFocus={onOpen}
          />
        </View>
      </View>
      {resultCount === 0 && (
        <EmptyState
          icon={SearchX}
          title={progress.noMatchTitle}
          message={progress.noMatchMessage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACE.sm },
  field: { flex: 1 }
});
