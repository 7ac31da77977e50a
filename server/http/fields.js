import { z } from 'zod';
import { LIMITS } from '../common/index.js';

/** Text that both databases can store as it is: PostgreSQL has no NUL, and UTF-8 no half surrogate. */
export const storable = z
  .string()
  .refine((value) => !value.includes('\0'), 'must not contain the NUL character')
  .overwrite((value) => value.toWellFormed());

export const text = (most) => storable.trim().min(1, 'must not be empty').max(most);
export const name = text(LIMITS.nameLength);
export const address = text(LIMITS.addressLength);
/** Any text: a number with an extension, or two numbers, must not get an order refused. */
export const phone = text(LIMITS.phoneLength)
  // A number copied from a phone's contacts comes with invisible marks and typographic dashes.
  .overwrite((value) => value.replace(/\p{Cf}/gu, '').replace(/\p{Pd}/gu, '-'))
  .trim();
export const id = z.string().regex(/^[\w-]{1,64}$/, 'must be an id, such as a UUID');
export const idParams = z.object({ id });

export const oneOf = (values) =>
  z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(values, `must be one of ${values.join(', ')}`))
    .meta({ enum: values });

const degrees = (most) =>
  z
    .number()
    .min(-most)
    .max(most)
    // PostgreSQL fails a query whose arithmetic underflows, and 1e-200 squared does.
    .overwrite((value) => (Math.abs(value) < 1e-12 ? 0 : value));
export const lat = degrees(90);
export const lon = degrees(180);
/** How many metres a position may be out. */
export const accuracy = z.number().min(0).overwrite(Math.round);

/** An ISO 8601 time with `Z` or an offset, parsed to epoch milliseconds. */
export const instant = z
  .string()
  .trim()
  .toUpperCase()
  // The seconds are optional in ISO 8601, and so is the colon of the offset.
  .overwrite((value) => value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, error: 'must be a time such as 2027-01-04T09:00:00Z' }))
  .transform(Date.parse)
  .meta({ format: 'date-time' });

export const amount = z
  .union([z.string(), z.number()], 'must be an amount such as "6.50"')
  .transform((value) => String(value).trim())
  .refine((value) => /^\d{1,9}(\.\d{1,9})?$/.test(value), 'must be an amount such as "6.50"');

const toNumber = (value) => (value.trim() === '' ? undefined : Number(value));

/** A number in a query string. */
export const numeric = (schema) => z.string().transform(toNumber).pipe(schema.optional()).optional();

/** Numbers joined by commas in a query string, parsed to an object with the keys of `shape`. */
export function commaSeparated(shape) {
  const keys = Object.keys(shape);
  return z
    .string()
    .refine((value) => value.split(',').length === keys.length, `must be ${keys.join(',').toUpperCase()}`)
    .transform((value) => Object.fromEntries(value.split(',').map((part, at) => [keys[at], toNumber(part)])))
    .pipe(z.object(shape));
}

/** `shape` plus an optional `lat`, `lon`, `accuracy` and `positionAt`, which come out as `position`, or undefined. */
export const withPosition = (shape = {}, coordinate = (schema) => schema.nullish()) =>
  z
    .object({
      ...shape,
      lat: coordinate(lat),
      lon: coordinate(lon),
      accuracy: coordinate(accuracy),
      positionAt: optional(instant),
    })
    .refine((given) => (given.lat == null) === (given.lon == null), {
      path: ['lat'],
      error: 'lat and lon go together',
    })
    .transform(({ lat, lon, accuracy, positionAt, ...rest }) => ({
      ...rest,
      position: lat == null ? undefined : { lat, lon, accuracy, at: positionAt },
    }));

const whenBlank = (meaning, schema) =>
  z.preprocess((value) => (value === null || value?.trim?.() === '' ? meaning : value), schema).optional();

/** An optional field of a new record, or a filter: null or empty counts as left out. */
export const optional = (schema) => whenBlank(undefined, schema.optional());

/** A field of a patch that null or empty clears. */
export const clearable = (schema) => whenBlank(null, schema.nullable());

/** Refuses any field outside `shape`, since a misspelt one would succeed and do nothing. */
export function only(shape, alsoAllowed = {}) {
  const messages = { unrecognized_keys: `is not one of ${Object.keys(shape).join(', ')}` };
  return z.strictObject({ ...alsoAllowed, ...shape }, { error: ({ code }) => messages[code] });
}

/** Any of `shape`'s `fields`, and whichever read-only fields of `record` are `carried` along with them. */
export function patchParts(shape, record) {
  const carried = z.unknown().optional().meta({ readOnly: true });
  const readOnly = Object.keys(record.shape).map((key) => [key, carried]);
  return only(z.object(shape).partial().shape, Object.fromEntries(readOnly)).transform((given) => {
    const parts = { fields: {}, carried: {} };
    for (const [key, value] of Object.entries(given)) parts[key in shape ? 'fields' : 'carried'][key] = value;
    return parts;
  });
}

/** The same, with what is carried dropped. */
export const patchOf = (shape, record) => patchParts(shape, record).transform(({ fields }) => fields);
