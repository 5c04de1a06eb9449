import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode, RefObject } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet, type SheetHandle } from '@/components/ui/sheet';
import { calculatePlateLoad } from '@/domain/plates/plate-load';
import { convertWeight, getDisplayEstimate } from '@/domain/units';
import { PlateBreakdown } from '@/features/plates/components/plate-breakdown';
import { useLocale } from '@/i18n/locale';
import { useStackNavigation } from '@/lib/routes';
import { useEquipment } from '@/store/store-hooks';

export interface SelectedLoad {
  label: string;
  loadKg: number;
}

interface LoadSheetProps {
  ref: RefObject<SheetHandle | null>;
  /** Null until a row is selected. */
  load: SelectedLoad | null;
}

/** The plates for a table row, with an action that opens Warm-up on that load. */
export function LoadSheet({ ref, load }: LoadSheetProps): ReactNode {
  const { messages, formatEstimate } = useLocale();
  const navigation = useStackNavigation();
  const equipment = useEquipment();
  const { unit } = equipment;
  const result =
    load &&
    calculatePlateLoad(getDisplayEstimate(load.loadKg, unit), equipment);

  function openWarmup(workingWeight: number): void {
    ref.current?.close();
    navigation.navigate('Tabs', {
      screen: 'Warmup',
      params: { workingWeightKg: convertWeight(workingWeight, unit, 'kg') }
    });
  }

  return (
    <Sheet
      ref={ref}
      title={load ? `${load.label} · ${formatEstimate(load.loadKg, unit)}` : ''}
    >
      {result && (
        <>
          <PlateBreakdown load={result} status={result.status} />
          <Button
            label={messages.oneRepMax.planWarmup}
            icon={Flame}
            disabled={result.achieved === 0}
            onPress={() => openWarmup(result.achieved)}
          />
        </>
      )}
    </Sheet>
  );
}
