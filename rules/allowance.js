const HEAVY_OVER_GRAMS = 10_000;

export const toGrams = (kilograms) => Math.round(kilograms * 1000);

/** Weights are summed in whole grams, since 0.3 + 7.9 + 1.8 is over 10 in floating point. */
export function summariseItems(items) {
  const grams = items.reduce((sum, item) => sum + item.quantity * toGrams(item.weightKg), 0);
  return {
    units: items.reduce((sum, item) => sum + item.quantity, 0),
    grams,
    fragile: items.some((item) => item.fragile),
    heavy: grams > HEAVY_OVER_GRAMS,
  };
}

export function allowanceMinutes(items) {
  const { units, fragile, heavy } = summariseItems(items);
  return 15 + Math.ceil(units / 5) * 2 + (fragile ? 5 : 0) + (heavy ? 5 : 0);
}
