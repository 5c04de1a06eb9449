import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode, type RefObject } from 'react';
import { BackHandler, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { useModalRegistration } from '@/components/ui/modal-layer';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/locale';
import { useAnnouncement } from '@/lib/use-announcement';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

/**
 * Call `present()` and `close()` from event handlers. Never call `dismiss()`:
 * on a closed sheet it makes every later `present()` fail.
 */
export type SheetHandle = BottomSheetModal;

// The library's backdrop, background and handle have English accessibility labels.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.backdropFrame}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={styles.backdrop}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

function DragHandle(): ReactNode {
  const styles = useStyles();

  return <View style={styles.dragHandle} />;
}

interface SheetContentProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Mounted only while the sheet is open. */
function SheetContent({
  title,
  onClose,
  children
}: SheetContentProps): ReactNode {
  const styles = useStyles();
  const { common } = useLocale().messages;
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  useModalRegistration();

  useAnnouncement(title);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();

        return true;
      }
    );

    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetScrollView>
      <View
        role="dialog"
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="subheading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon={X}
            accessibilityLabel={common.close}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

interface SheetProps {
  ref: RefObject<SheetHandle | null>;
  title: string;
  /** Rendered by `ModalLayer`, where the navigation context is not available. */
  children: ReactNode;
}

/** A modal bottom sheet as tall as its content, which scrolls if it does not fit. */
export function Sheet({ ref, title, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.max(0, (width - MAX_CONTENT_WIDTH) / 2);

  return (
    <BottomSheetModal
      ref={ref}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={DragHandle}
      topInset={insets.top + SPACE.xl}
      style={{ marginHorizontal }}
    >
      <SheetContent title={title} onClose={() => ref.current?.close()}>
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(colors => ({
  backdropFrame: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none'
  },
  dragHandle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACE.sm,
    backgroundColor: colors.border,
    borderRadius: RADIUS.pill
  },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 }
}));
