import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN, SPACE } from '@/theme/metrics';

interface TabHeaderProps {
  title: string;
  /** Shown opposite the title. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <SplitRow style={styles.header}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm
  }
});
