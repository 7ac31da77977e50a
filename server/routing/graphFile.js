import { createHash } from 'node:crypto';

// A stored graph is a seal, the length of an outline, that outline in JSON, and then the typed arrays that it
// names. They are used where they lie, so loading a graph takes no more memory than the file's size.

const SEAL_BYTES = 32;
const OUTLINE_AT = SEAL_BYTES + 8;
const ARRAYS = { Int32Array, Uint8Array };

const aligned = (bytes) => Math.ceil(bytes / 8) * 8;

/** Matches only the whole, undamaged graph that was built under this fingerprint. */
const sealOf = (fingerprint, file) =>
  createHash('sha256').update(fingerprint).update(file.subarray(SEAL_BYTES)).digest();

export function encodeGraph(graph, fingerprint) {
  const arrays = new Map();
  let size = 0;
  const outline = JSON.stringify(graph, (key, value) => {
    if (!ArrayBuffer.isView(value)) return value;
    const at = aligned(size);
    size = at + value.byteLength;
    arrays.set(value, at);
    return { type: value.constructor.name, at, length: value.length };
  });
  const start = aligned(OUTLINE_AT + outline.length);
  const file = Buffer.alloc(start + size);
  const outlineBytes = file.write(outline, OUTLINE_AT);
  file.writeUInt32LE(outlineBytes, SEAL_BYTES);
  for (const [{ buffer }, at] of arrays) file.set(new Uint8Array(buffer), start + at);
  file.set(sealOf(fingerprint, file));
  return file;
}

/** Null unless `file` is whole and has this fingerprint. */
export function decodeGraph(file, fingerprint) {
  if (!file || !sealOf(fingerprint, file).equals(file.subarray(0, SEAL_BYTES))) return null;
  const outlineEnd = OUTLINE_AT + file.readUInt32LE(SEAL_BYTES);
  const arraysAt = file.byteOffset + aligned(outlineEnd);
  return JSON.parse(file.subarray(OUTLINE_AT, outlineEnd), (key, value) => {
    const TypedArray = ARRAYS[value.type];
    return TypedArray ? new TypedArray(file.buffer, arraysAt + value.at, value.length) : value;
  });
}
