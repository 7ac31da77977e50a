import { isSoundRecord } from './recordShapes.js';

const FORMAT = 2;
/** Format 2 only added fields and kinds of record. */
const READABLE_FORMATS = [1, 2];
const SET_ASIDE = 'unreadable';

function parse(kind, text) {
  try {
    const { format, value } = JSON.parse(text);
    return READABLE_FORMATS.includes(format) && isSoundRecord(kind, value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/**
 * One owner's records in AsyncStorage. Each has a key of its own, `<owner>/<kind>/<id>`, so two writers
 * never erase each other's work and a damaged record takes no others with it.
 */
export function openRecords(storage, owner) {
  const prefix = `${owner}/`;
  let known = new Set();

  const idsOf = (kind) =>
    [...known].filter((name) => name.startsWith(`${kind}/`)).map((name) => name.slice(kind.length + 1));

  async function put(kind, id, value) {
    await storage.setItem(`${prefix}${kind}/${id}`, JSON.stringify({ format: FORMAT, value }));
    known.add(`${kind}/${id}`);
  }

  /** What is on disk now, whoever wrote it. */
  const get = async (kind, id) => parse(kind, await storage.getItem(`${prefix}${kind}/${id}`));

  async function remove(kind, id) {
    if (!known.has(`${kind}/${id}`)) return;
    await storage.removeItem(`${prefix}${kind}/${id}`);
    known.delete(`${kind}/${id}`);
  }

  async function namesOnDisk(start) {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix + start)).map((key) => key.slice(prefix.length));
  }

  /** Learns what another browser tab has done to the records whose `<kind>/<id>` begins with `start`. */
  async function relist(start) {
    const onDisk = await namesOnDisk(start);
    known = new Set([...[...known].filter((name) => !name.startsWith(start)), ...onDisk]);
  }

  async function read(name) {
    const [kind, ...path] = name.split('/');
    const record = { kind, id: path.join('/') };
    try {
      const text = await storage.getItem(prefix + name);
      if (text === null) return null;
      record.value = parse(kind, text);
      if (record.value === undefined) {
        await storage.setItem(`${SET_ASIDE}/${prefix}${name}`, text);
        await storage.removeItem(prefix + name);
      }
    } catch {
      // It stays where it is, counts as unreadable for now, and is tried again at the next load.
    }
    return record;
  }

  /** Resolves to the readable `records`, and the kinds of those that were not. */
  async function load() {
    const names = await namesOnDisk('');
    const found = (await Promise.all(names.map(read))).filter(Boolean);
    const records = found.filter(({ value }) => value !== undefined);
    known = new Set(records.map(({ kind, id }) => `${kind}/${id}`));
    return { records, unreadable: found.filter(({ value }) => value === undefined).map(({ kind }) => kind) };
  }

  return { load, relist, get, put, remove, idsOf, namesOnDisk };
}
