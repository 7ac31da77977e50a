import { invalid } from './errors.js';

const digitsByCurrency = new Map();

function decimalPlaces(currency) {
  if (!digitsByCurrency.has(currency)) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    digitsByCurrency.set(currency, format.resolvedOptions().maximumFractionDigits);
  }
  return digitsByCurrency.get(currency);
}

/** Works on the digits, since 4.35 × 100 is not 435 in floating point. */
export function toMinorUnits(decimal, currency, field) {
  const places = decimalPlaces(currency);
  const [whole, fraction = ''] = decimal.split('.');
  if (/[^0]/.test(fraction.slice(places))) throw invalid(field, `${currency} has ${places} decimal places`);
  return Number(whole + fraction.slice(0, places).padEnd(places, '0'));
}

export function toDecimal(minorUnits, currency) {
  const places = decimalPlaces(currency);
  const digits = String(minorUnits).padStart(places + 1, '0');
  return places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}
