import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();

  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card without padding that draws a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </View>
  );
}

interface ListCardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `ListCard`. */
export function ListCardCell({
  isFirst,
  isLast,
  children
}: ListCardCellProps): ReactNode {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.card,
        !isFirst && [styles.openTop, styles.divided],
        !isLast && styles.openBottom
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden'
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0
  },
  divided: { borderTopColor: colors.divider, borderTopWidth: 1 }
}));
