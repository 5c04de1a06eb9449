import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN, SPACE } from '@/theme/metrics';

interface TabHeaderProps {
  title: string;
  /** Shown opposite the title. It never wraps, so the header keeps its height. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm
  }
});
