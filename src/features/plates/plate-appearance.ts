import type { Unit } from '@/domain/units';

export interface PlateColors {
  fill: string;
  /** Contrasts with `fill`, and with any surface that `fill` does not. */
  outline: string;
  label: string;
}

export interface PlateAppearance extends PlateColors {
  diameterMm: number;
  /** In the diagram's units. A thin plate's thickness is increased to fit its label. */
  thickness: number;
}

// These are the colors of real plates, so both themes share them.
const RED = { fill: '#d32b35', outline: '#84131b', label: '#ffffff' };
const BLUE = { fill: '#236bd6', outline: '#123d80', label: '#ffffff' };
const YELLOW = { fill: '#f5c21b', outline: '#8f6c00', label: '#1a1512' };
const GREEN = { fill: '#17854a', outline: '#0a4a28', label: '#ffffff' };
const WHITE = { fill: '#f7f5f1', outline: '#7d766f', label: '#1a1512' };
export const STEEL: PlateColors = {
  fill: '#b4bac2',
  outline: '#5f666f',
  label: '#1a1512'
};

export const COLLAR_COLORS: PlateColors = {
  fill: '#3b4047',
  outline: '#8d949d',
  label: '#ffffff'
};

const APPEARANCES: Record<Unit, Record<number, PlateAppearance>> = {
  kg: {
    25: { ...RED, diameterMm: 450, thickness: 26 },
    20: { ...BLUE, diameterMm: 450, thickness: 24 },
    15: { ...YELLOW, diameterMm: 450, thickness: 22 },
    10: { ...GREEN, diameterMm: 450, thickness: 20 },
    5: { ...WHITE, diameterMm: 230, thickness: 17 },
    2.5: { ...RED, diameterMm: 210, thickness: 15 },
    2: { ...STEEL, diameterMm: 190, thickness: 15 },
    1.5: { ...STEEL, diameterMm: 175, thickness: 14 },
    1.25: { ...STEEL, diameterMm: 165, thickness: 14 },
    1: { ...STEEL, diameterMm: 160, thickness: 14 },
    0.5: { ...STEEL, diameterMm: 135, thickness: 13 },
    0.25: { ...STEEL, diameterMm: 112, thickness: 13 }
  },
  lb: {
    55: { ...STEEL, diameterMm: 450, thickness: 26 },
    45: { ...BLUE, diameterMm: 450, thickness: 24 },
    35: { ...YELLOW, diameterMm: 450, thickness: 22 },
    25: { ...GREEN, diameterMm: 450, thickness: 21 },
    15: { ...STEEL, diameterMm: 270, thickness: 20 },
    10: { ...WHITE, diameterMm: 230, thickness: 20 },
    5: { ...STEEL, diameterMm: 195, thickness: 15 },
    2.5: { ...STEEL, diameterMm: 165, thickness: 14 },
    1.25: { ...STEEL, diameterMm: 135, thickness: 13 },
    0.5: { ...STEEL, diameterMm: 112, thickness: 13 }
  }
};

/** `plate` must be a size in the inventory of `unit`. */
export function getPlateAppearance(plate: number, unit: Unit): PlateAppearance {
  return APPEARANCES[unit][plate]!;
}
