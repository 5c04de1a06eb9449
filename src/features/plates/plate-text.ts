import type { Equipment } from '@/domain/equipment';
import type { LoadStatus, PlateResult } from '@/domain/plates/plate-load';
import {
  hasCollars,
  type PlateGroup,
  type PlateStack
} from '@/domain/plates/plate-stack';
import type { Unit } from '@/domain/units';
import type { Locale } from '@/i18n/locale';

/** "2 × 20 kg" */
export function formatPlateGroup(
  { plate, count }: PlateGroup,
  unit: Unit,
  { formatNumber, formatWeight }: Locale
): string {
  return `${formatNumber(count)} × ${formatWeight(plate, unit)}`;
}

/** "Per side: 2 × 20 kg, 1 × 5 kg", or "No plates". */
export function describeStack(
  stack: PlateStack,
  equipment: Equipment,
  locale: Locale
): string {
  const { plates } = locale.messages;
  const { unit, collarWeight } = equipment;
  const items = stack.map(group => formatPlateGroup(group, unit, locale));

  if (hasCollars(stack, equipment)) {
    items.push(plates.collar(locale.formatWeight(collarWeight, unit)));
  }

  return items.length === 0
    ? plates.noPlates
    : `${plates.perSide}: ${items.join(', ')}`;
}

/** Returns the key of the message for `status`. */
export function getStatusKey(
  status: LoadStatus
): Exclude<LoadStatus, 'aboveInventory'> {
  return status === 'aboveInventory' ? 'closest' : status;
}

/** Returns the text that announces `result` to a screen reader. */
export function describeResult(
  result: PlateResult,
  equipment: Equipment,
  locale: Locale
): string {
  const sentences = [
    locale.formatWeight(result.achieved, equipment.unit),
    locale.messages.plates[getStatusKey(result.status)],
    describeStack(result.perSide, equipment, locale)
  ];

  if (result.status === 'aboveInventory') {
    sentences.push(locale.messages.plates.aboveInventory);
  }

  return sentences.join('. ');
}
