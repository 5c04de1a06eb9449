import type { ReactNode } from 'react';
import { Note } from '@/components/ui/note';
import type { LoadStatus, PlateLoad } from '@/domain/plates/plate-load';
import { LoadStatusBadge } from '@/features/plates/components/load-status-badge';
import { LoadedBarbell } from '@/features/plates/components/loaded-barbell';
import { PerSideList } from '@/features/plates/components/per-side-list';
import { useLocale } from '@/i18n/locale';

interface PlateBreakdownProps {
  load: PlateLoad;
  /** Omitted for a load that the app chose, such as a warm-up set's. */
  status?: LoadStatus;
}

/** A load's total, drawing and plates. */
export function PlateBreakdown({
  load,
  status
}: PlateBreakdownProps): ReactNode {
  const { plates } = useLocale().messages;

  return (
    <>
      <LoadedBarbell
        load={load}
        badge={
          status && <LoadStatusBadge status={status} achieved={load.achieved} />
        }
      />
      {status === 'aboveInventory' && <Note text={plates.aboveInventory} />}
      <PerSideList stack={load.perSide} />
    </>
  );
}
