import { useFocusEffect } from '@react-navigation/native';
import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useRequiredContext } from '@/lib/use-required-context';
import { CONTENT_COLUMN, SPACE } from '@/theme/metrics';
import { ThemeProvider } from '@/theme/theme';

interface ToastAnchor {
  /** The height of the tab bar or the home indicator, which the keyboard covers. */
  bottomInset: number;
  /** The height of the screen's footer, which moves up with the keyboard. */
  footerHeight: number;
}

const ToastAnchorContext = createContext<
  ((anchor: ToastAnchor) => void) | null
>(null);

interface ToastLayerProps {
  toasts: ReactNode;
  children: ReactNode;
}

/** Floats `toasts` above the focused screen's footer, the tab bar and the keyboard. */
export function ToastLayer({ toasts, children }: ToastLayerProps): ReactNode {
  const [{ bottomInset, footerHeight }, setAnchor] = useState<ToastAnchor>({
    bottomInset: 0,
    footerHeight: 0
  });

  return (
    <ToastAnchorContext value={setAnchor}>
      {children}
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        style={[styles.layer, { bottom: bottomInset + footerHeight }]}
      >
        {/* Toasts are dark in both themes, to stand apart from the cards below. */}
        <ThemeProvider colorScheme="dark">
          <View style={styles.stack}>{toasts}</View>
        </ThemeProvider>
      </KeyboardStickyView>
    </ToastAnchorContext>
  );
}

/** Positions the toasts for as long as the caller's screen is focused. */
export function useToastAnchor({
  bottomInset,
  footerHeight
}: ToastAnchor): void {
  const setAnchor = useRequiredContext(
    ToastAnchorContext,
    'ToastAnchorContext'
  );

  useFocusEffect(() => setAnchor({ bottomInset, footerHeight }));
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  stack: {
    ...CONTENT_COLUMN,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
    pointerEvents: 'box-none'
  }
});
