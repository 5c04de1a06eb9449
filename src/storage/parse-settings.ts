import {
  MAX_BAR_WEIGHT,
  MAX_COLLAR_WEIGHT,
  MAX_PAIR_COUNT,
  type PairCount,
  type PlateInventory
} from '@/domain/equipment';
import {
  LANGUAGES,
  REST_DURATIONS,
  THEME_PREFERENCES,
  WARMUP_SET_COUNTS,
  type Settings
} from '@/domain/settings';
import { UNITS } from '@/domain/units';
import { isNumberInRange, isObject } from '@/storage/type-guards';

function parseOption<Option>(
  value: unknown,
  options: readonly Option[]
): Option | undefined {
  return options.find(option => option === value);
}

function parseWeight(value: unknown, maximum: number): number | undefined {
  return isNumberInRange(value, 0, maximum) ? value : undefined;
}

function isPairCount(value: unknown): value is PairCount {
  return (
    value === 'unlimited' ||
    (Number.isInteger(value) && isNumberInRange(value, 0, MAX_PAIR_COUNT))
  );
}

function parseInventory(
  value: unknown,
  defaultInventory: PlateInventory
): PlateInventory {
  const storedItems = Array.isArray(value) ? value.filter(isObject) : [];

  return defaultInventory.map(defaultStock => {
    const { plate } = defaultStock;
    const pairCount = storedItems.find(item => item.plate === plate)?.pairCount;

    return isPairCount(pairCount) ? { plate, pairCount } : defaultStock;
  });
}

/** Never fails: each missing or invalid setting takes its value from `defaults`. */
export function parseSettings(value: unknown, defaults: Settings): Settings {
  const stored = isObject(value) ? value : {};

  return {
    unit: parseOption(stored.unit, UNITS) ?? defaults.unit,
    theme: parseOption(stored.theme, THEME_PREFERENCES) ?? defaults.theme,
    language: parseOption(stored.language, LANGUAGES) ?? defaults.language,
    barKg: parseWeight(stored.barKg, MAX_BAR_WEIGHT.kg) ?? defaults.barKg,
    barLb: parseWeight(stored.barLb, MAX_BAR_WEIGHT.lb) ?? defaults.barLb,
    warmupSets:
      parseOption(stored.warmupSets, WARMUP_SET_COUNTS) ?? defaults.warmupSets,
    inventoryKg: parseInventory(stored.inventoryKg, defaults.inventoryKg),
    inventoryLb: parseInventory(stored.inventoryLb, defaults.inventoryLb),
    collarKg:
      parseWeight(stored.collarKg, MAX_COLLAR_WEIGHT.kg) ?? defaults.collarKg,
    collarLb:
      parseWeight(stored.collarLb, MAX_COLLAR_WEIGHT.lb) ?? defaults.collarLb,
    fewerPlateChanges:
      parseOption(stored.fewerPlateChanges, [true, false]) ??
      defaults.fewerPlateChanges,
    restSeconds:
      parseOption(stored.restSeconds, REST_DURATIONS) ?? defaults.restSeconds
  };
}
