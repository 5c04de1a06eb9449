import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/theme/metrics';

/** Puts its children at opposite ends of a row, and stacks them when they do not fit. */
export function SplitRow({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    rowGap: SPACE.xs
  }
});
