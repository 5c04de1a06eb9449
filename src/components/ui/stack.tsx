import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme/metrics';

/** A column of related elements, closer together than a screen's sections. */
export function Stack({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({ stack: { gap: SPACE.sm } });
