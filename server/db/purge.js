// Clears erased data from a running SQLite database's files. `secure_delete` zeroes what a statement removes, but
// leaves two other copies: earlier versions of pages in the WAL, and the old bytes of a row that SQLite has moved
// to another page. Its only cure for the second is VACUUM, which would stop the server to rewrite the whole file.
// So those bytes are zeroed here. Their place is fixed by SQLite's file format, under "B-tree Pages".
import { closeSync, fstatSync, fsyncSync, openSync, readSync, writeSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { unavailable } from '../common/index.js';

/** Other calls get in between two slices of the file. */
const SLICE_BYTES = 8 * 1024 * 1024;
const INDEX_LEAF = 10;
const TABLE_LEAF = 13;
const LEAF_HEADER_BYTES = 8;
const ZEROS = Buffer.alloc(65_536);

/** A leaf's bytes between its list of rows and the rows themselves, which SQLite never reads. */
function unusedPartOf(page, pageCount) {
  // Overflow and free-list pages have no type, and start with another page's number.
  const isLeaf = [INDEX_LEAF, TABLE_LEAF].includes(page[0]) && page.readUInt32BE(0) > pageCount;
  if (!isLeaf) return null;
  const rowCount = page.readUInt16BE(3);
  const firstRowAt = page.readUInt16BE(5);
  return page.subarray(LEAF_HEADER_BYTES + 2 * rowCount, firstRowAt);
}

/** `db` is the Kysely over `connection`. Close this after them: closing a file drops the process's locks on it. */
export function openPurger(path, db, connection) {
  const file = openSync(path, 'r+');
  const pageSize = connection.pragma('page_size', { simple: true });
  const oneAtATime = pLimit(1);
  let nextPurge = null;

  function purgeSlice(slice, start) {
    const [{ busy }] = connection.pragma('wal_checkpoint(truncate)');
    // A backup in progress is still reading the old pages.
    if (busy) throw unavailable();

    const pageCount = fstatSync(file).size / pageSize;
    const length = readSync(file, slice, 0, slice.length, start);
    for (let at = 0; at < length; at += pageSize) {
      const unused = unusedPartOf(slice.subarray(at, at + pageSize), pageCount);
      if (unused && unused.compare(ZEROS, 0, unused.length) !== 0) {
        writeSync(file, ZEROS, 0, unused.length, start + unused.byteOffset);
      }
    }
    fsyncSync(file);
    // Cached pages would bring the old bytes back with their next write.
    connection.pragma('shrink_memory');
  }

  async function purgeFile() {
    await setImmediate();
    nextPurge = null;
    const slice = Buffer.alloc(SLICE_BYTES);
    for (let start = 0; start <= fstatSync(file).size; start += SLICE_BYTES) {
      // Holding the connection keeps transactions out.
      await db.connection().execute(() => purgeSlice(slice, start));
      await setImmediate();
    }
  }

  return {
    /** Callers share a purge that hasn't begun yet. */
    purge() {
      nextPurge ??= oneAtATime(purgeFile);
      return nextPurge;
    },
    close: () => oneAtATime(() => closeSync(file)),
  };
}
