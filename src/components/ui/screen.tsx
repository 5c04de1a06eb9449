import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastAnchor } from '@/components/ui/toast-layer';
import { CONTENT_COLUMN, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

/** Room below the caret for the rest of its field and an error message. */
const CARET_CLEARANCE = 56;

interface ScreenProps {
  /** False for a screen whose child is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Pinned to the bottom, and kept above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The body of a tab or stack screen. The navigator draws the header. */
export function Screen({
  isScrollable = true,
  footer,
  children
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const bottomInset = tabBarHeight ?? insets.bottom;
  const safeAreaPadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0
  };
  useToastAnchor({ bottomInset, footerHeight });

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + CARET_CLEARANCE}
          extraKeyboardSpace={-bottomInset}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={event =>
            setMeasuredFooterHeight(event.nativeEvent.layout.height)
          }
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: {
    ...CONTENT_COLUMN,
    gap: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xl
  },
  fixedContent: { ...CONTENT_COLUMN, flex: 1 },
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.background
  }
}));
