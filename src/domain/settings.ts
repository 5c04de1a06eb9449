import {
  DEFAULT_INVENTORY,
  type Equipment,
  type PlateInventory
} from '@/domain/equipment';
import type { Unit } from '@/domain/units';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const LANGUAGES = ['en', 'uk'] as const;
export type Language = (typeof LANGUAGES)[number];

export const WARMUP_SET_COUNTS = [3, 4, 5] as const;
export type WarmupSetCount = (typeof WARMUP_SET_COUNTS)[number];

/** In seconds; 0 turns the countdown off. */
export const REST_DURATIONS = [
  0, 60, 90, 120, 150, 180, 210, 240, 270, 300
] as const;
type RestDuration = (typeof REST_DURATIONS)[number];

export interface Settings {
  unit: Unit;
  theme: ThemePreference;
  language: Language;
  barKg: number;
  barLb: number;
  warmupSets: WarmupSetCount;
  inventoryKg: PlateInventory;
  inventoryLb: PlateInventory;
  collarKg: number;
  collarLb: number;
  fewerPlateChanges: boolean;
  restSeconds: RestDuration;
}

export function createDefaultSettings(
  deviceLanguageCode: string | null
): Settings {
  return {
    unit: 'kg',
    theme: 'system',
    language: deviceLanguageCode === 'uk' ? 'uk' : 'en',
    barKg: 20,
    barLb: 45,
    warmupSets: 3,
    inventoryKg: DEFAULT_INVENTORY.kg,
    inventoryLb: DEFAULT_INVENTORY.lb,
    collarKg: 0,
    collarLb: 0,
    fewerPlateChanges: false,
    restSeconds: 0
  };
}

export function getEquipment(settings: Settings, unit: Unit): Equipment {
  const isKg = unit === 'kg';

  return {
    unit,
    barWeight: isKg ? settings.barKg : settings.barLb,
    collarWeight: isKg ? settings.collarKg : settings.collarLb,
    inventory: isKg ? settings.inventoryKg : settings.inventoryLb
  };
}

/** The inverse of `getEquipment`. */
export function getEquipmentSettings({
  unit,
  barWeight,
  collarWeight,
  inventory
}: Equipment): Partial<Settings> {
  return unit === 'kg'
    ? { barKg: barWeight, collarKg: collarWeight, inventoryKg: inventory }
    : { barLb: barWeight, collarLb: collarWeight, inventoryLb: inventory };
}
