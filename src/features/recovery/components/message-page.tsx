import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

/** A centered page for states in which the navigators are not mounted. */
export function MessagePage({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(colors => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.sm
  }
}));
