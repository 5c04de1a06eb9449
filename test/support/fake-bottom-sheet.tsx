import { Portal } from '@rn-primitives/portal';
import { useId, useImperativeHandle, useState } from 'react';
import { ScrollView, View } from 'react-native';

/** As in the library, `dismiss()` on a closed sheet blocks every later `present()`. */
const NEXT_STATUSES = {
  closed: { present: 'open', close: 'closed', dismiss: 'blocked' },
  open: { present: 'open', close: 'closed', dismiss: 'closed' },
  blocked: { present: 'blocked', close: 'blocked', dismiss: 'blocked' }
};

/** Keeps the library's accessibility defaults, and renders outside the navigators. */
function FakeBottomSheetModal({
  ref,
  accessible = true,
  accessibilityLabel = 'Bottom Sheet',
  children
}) {
  const name = useId();
  const [status, setStatus] = useState('closed');

  useImperativeHandle(ref, () => ({
    present: () => setStatus(NEXT_STATUSES[status].present),
    close: () => setStatus(NEXT_STATUSES[status].close),
    dismiss: () => setStatus(NEXT_STATUSES[status].dismiss)
  }));

  return (
    status === 'open' && (
      <Portal name={name}>
        <View accessible={accessible} accessibilityLabel={accessibilityLabel}>
          {children}
        </View>
      </Portal>
    )
  );
}

export const fakeBottomSheetModule = {
  BottomSheetModal: FakeBottomSheetModal,
  BottomSheetModalProvider: ({ children }) => children,
  BottomSheetScrollView: ScrollView
};
