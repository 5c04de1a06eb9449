import type { PlateGroup, PlateStack } from '@/domain/plates/plate-stack';
import type { Unit } from '@/domain/units';
import { getPlateAppearance } from '@/features/plates/plate-appearance';

// Lengths are in the diagram's units. An offset is measured from the bar's center.
export const HALF_BAR_LENGTH = 168;
export const SHOULDER_WIDTH = 7;
export const COLLAR_WIDTH = 10;
/** The narrowest plate, or group of equal plates, that can hold a label. */
export const MIN_LABEL_WIDTH = 11;

const MAX_SLEEVE_OFFSET = 84;
const MIN_SLEEVE_OFFSET = 18;
const SLEEVE_TIP_LENGTH = 8;

export interface GroupLayout extends PlateGroup {
  centerOffset: number;
  width: number;
}

interface BarbellLayout {
  /** Where the plates begin. */
  sleeveOffset: number;
  /** Where the plates end. */
  collarOffset: number;
  groups: GroupLayout[];
}

/** Lays out one side. A heavy load first shortens the shaft, then thins the plates. */
export function layOutBarbell(
  stack: PlateStack,
  unit: Unit,
  hasCollar: boolean
): BarbellLayout {
  const maxOffset =
    HALF_BAR_LENGTH - SLEEVE_TIP_LENGTH - (hasCollar ? COLLAR_WIDTH : 0);
  const fullWidths = stack.map(
    ({ plate, count }) => count * getPlateAppearance(plate, unit).thickness
  );
  const fullLength = fullWidths.reduce((total, width) => total + width, 0);
  const minLength = stack.length * MIN_LABEL_WIDTH;
  const length = Math.min(fullLength, maxOffset - MIN_SLEEVE_OFFSET);
  const scale = (length - minLength) / (fullLength - minLength);
  const sleeveOffset = Math.min(MAX_SLEEVE_OFFSET, maxOffset - length);
  const groups: GroupLayout[] = [];
  let offset = sleeveOffset;

  stack.forEach((group, index) => {
    const width =
      MIN_LABEL_WIDTH + (fullWidths[index]! - MIN_LABEL_WIDTH) * scale;
    groups.push({ ...group, centerOffset: offset + width / 2, width });
    offset += width;
  });

  return { sleeveOffset, collarOffset: offset, groups };
}
