import Check from 'lucide-react-native/icons/check';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import type { LoadStatus } from '@/domain/plates/plate-load';
import { getStatusKey } from '@/features/plates/plate-text';
import { useLocale } from '@/i18n/locale';
import { useSetting } from '@/store/store-hooks';

const BADGE_PROPS = {
  exact: { tone: 'success', icon: Check },
  closest: { tone: 'warning', icon: EqualApproximately },
  barOnly: { tone: 'neutral' }
} as const;

interface LoadStatusBadgeProps {
  status: LoadStatus;
  /** Shown after "Closest". */
  achieved?: number;
}

export function LoadStatusBadge({
  status,
  achieved
}: LoadStatusBadgeProps): ReactNode {
  const { messages, formatWeight } = useLocale();
  const unit = useSetting('unit');
  const statusKey = getStatusKey(status);
  const label =
    statusKey === 'closest' && achieved !== undefined
      ? `${messages.plates.closest}: ${formatWeight(achieved, unit)}`
      : messages.plates[statusKey];

  return <Badge label={label} {...BADGE_PROPS[statusKey]} />;
}
