import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SplitRow } from '@/components/ui/split-row';
import { Toast } from '@/components/ui/toast';
import { useLocale } from '@/i18n/locale';
import { useActions, useStoreState } from '@/store/store-hooks';

/** Stays until a save succeeds or the lifter closes it. */
export function SaveFailureToast(): ReactNode {
  const { common, recovery } = useLocale().messages;
  const { flushChanges, hideSaveFailure } = useActions();
  const isShown = useStoreState(state => state.isSaveFailureShown);

  if (!isShown) {
    return null;
  }

  return (
    <Toast
      message={recovery.saveFailed}
      icon={TriangleAlert}
      iconColor="danger"
    >
      <SplitRow style={styles.actions}>
        <Button variant="plain" label={common.retry} onPress={flushChanges} />
        <IconButton
          variant="plain"
          icon={X}
          accessibilityLabel={common.close}
          onPress={hideSaveFailure}
        />
      </SplitRow>
    </Toast>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: '100%', marginLeft: 'auto', columnGap: 0 }
});
