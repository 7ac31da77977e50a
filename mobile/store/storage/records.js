import { FORMAT, READABLE_FORMATS, upgradedId, upgradedValue } from './migrations.js';
import { isSoundRecord } from './recordShapes.js';

/** A record that can't be read is moved under this prefix, and not deleted. */
const UNREADABLE = 'unreadable';

/** Gives undefined for a record that can't be read. */
function parse(kind, text) {
  try {
    const stored = JSON.parse(text);
    if (!READABLE_FORMATS.includes(stored.format)) return undefined;
    const value = upgradedValue(kind, stored.value, stored.format);
    return isSoundRecord(kind, value) ? value : undefined;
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
    const others = [...known].filter((name) => !name.startsWith(start));
    known = new Set([...others, ...onDisk]);
  }

  async function move(name, newKey, text) {
    await storage.setItem(newKey, text);
    await storage.removeItem(prefix + name);
  }

  async function read(name) {
    const [kind, ...path] = name.split('/');
    const record = { kind, id: path.join('/') };
    try {
      const text = await storage.getItem(prefix + name);
      if (text === null) return null;
      record.value = parse(kind, text);
      if (record.value === undefined) {
        await move(name, `${UNREADABLE}/${prefix}${name}`, text);
      } else if (upgradedId(record) !== record.id) {
        record.id = upgradedId(record);
        await move(name, `${prefix}${kind}/${record.id}`, text);
      }
    } catch {
      // It stays where it is, and is tried again at the next load.
    }
    return record;
  }

  /** Resolves to the readable `records`, and the kinds of those that were not. */
  async function load() {
    const names = await namesOnDisk('');
    const found = (await Promise.all(names.map(read))).filter(Boolean);
    const records = found.filter(({ value }) => value !== undefined);
    const unreadable = found.filter(({ value }) => value === undefined).map(({ kind }) => kind);
    known = new Set(records.map(({ kind, id }) => `${kind}/${id}`));
    return { records, unreadable };
  }

  return { load, relist, get, put, remove, idsOf, namesOnDisk };
}
