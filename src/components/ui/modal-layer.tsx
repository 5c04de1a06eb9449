import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@rn-primitives/portal';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '@/lib/use-required-context';

const ModalCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/**
 * Hosts sheets and dialogs above `children`, and hides `children` from screen
 * readers while one is open: Android has no equivalent of `aria-modal`.
 */
export function ModalLayer({ children }: { children: ReactNode }): ReactNode {
  const [modalCount, setModalCount] = useState(0);

  return (
    <ModalCountContext value={setModalCount}>
      <BottomSheetModalProvider>
        <View
          aria-hidden={modalCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
      <PortalHost />
    </ModalCountContext>
  );
}

/** Dismisses the keyboard, and counts the caller as an open modal while it is mounted. */
export function useModalRegistration(): void {
  const setModalCount = useRequiredContext(
    ModalCountContext,
    'ModalCountContext'
  );

  useEffect(() => {
    Keyboard.dismiss();
    setModalCount(count => count + 1);

    return () => setModalCount(count => count - 1);
  }, [setModalCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
