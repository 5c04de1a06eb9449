import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, type ReactNode } from 'react';
import { Toast } from '@/components/ui/toast';
import { useActions, useStoreState } from '@/store/store-hooks';

const TONES = {
  success: { icon: CircleCheck, iconColor: 'success', durationMs: 2000 },
  record: { icon: Trophy, iconColor: 'success', durationMs: 3000 },
  danger: { icon: CircleAlert, iconColor: 'danger', durationMs: 6000 }
} as const;

/** Shows the message of the last `showToast` call. */
export function MessageToast(): ReactNode {
  const toast = useStoreState(state => state.toast);
  const { hideToast } = useActions();

  useEffect(() => {
    if (toast === null) {
      return;
    }

    const timer = setTimeout(hideToast, TONES[toast.tone].durationMs);

    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (toast === null) {
    return null;
  }

  const { icon, iconColor } = TONES[toast.tone];

  return (
    <Toast
      key={toast.id}
      message={toast.text}
      icon={icon}
      iconColor={iconColor}
    />
  );
}
