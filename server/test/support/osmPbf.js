import { deflateSync } from 'node:zlib';

// Just enough of Protocol Buffers to write a small OpenStreetMap extract.

function varint(number) {
  const bytes = [];
  for (let rest = number; bytes.length === 0 || rest > 0; rest = Math.floor(rest / 128)) {
    bytes.push((rest % 128) + (rest >= 128 ? 128 : 0));
  }
  return Buffer.from(bytes);
}

const zigzag = (number) => (number < 0 ? -2 * number - 1 : 2 * number);
const numberField = (field, number) => Buffer.concat([varint(field * 8), varint(number)]);
function bytesField(field, ...parts) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([varint(field * 8 + 2), varint(content.length), content]);
}
const packedField = (field, numbers) => bytesField(field, ...numbers.map(varint));

function block(type, content) {
  const blob = Buffer.concat([numberField(2, content.length), bytesField(3, deflateSync(content))]);
  const header = Buffer.concat([bytesField(1, type), numberField(3, blob.length)]);
  const length = Buffer.alloc(4);
  length.writeInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

/** `nodes` are `{id, lat, lon, tags?}`, and `ways` are `{nodes: [id], tags}`. */
export function encodeOsmPbf({ nodes, ways }) {
  const strings = [
    '',
    ...new Set([...nodes, ...ways].flatMap(({ tags = {} }) => Object.entries(tags).flat())),
  ];
  const indexes = (texts) => texts.map((text) => strings.indexOf(text));
  const tagFields = (tags = {}) => [
    packedField(2, indexes(Object.keys(tags))),
    packedField(3, indexes(Object.values(tags))),
  ];
  const degrees = (field, value) => numberField(field, zigzag(Math.round(value * 1e7)));

  const node = ({ id, lat, lon, tags }) =>
    bytesField(1, numberField(1, zigzag(id)), ...tagFields(tags), degrees(8, lat), degrees(9, lon));
  const way = ({ nodes: ids, tags }, index) => {
    const deltas = ids.map((id, at) => zigzag(id - (ids[at - 1] ?? 0)));
    return bytesField(3, numberField(1, index + 1), ...tagFields(tags), packedField(8, deltas));
  };

  const table = bytesField(1, ...strings.map((text) => bytesField(1, text)));
  const groups = [nodes.map(node), ways.map(way)]
    .filter((group) => group.length > 0)
    .map((group) => bytesField(2, ...group));
  return Buffer.concat([
    block('OSMHeader', bytesField(4, 'OsmSchema-V0.6')),
    block('OSMData', Buffer.concat([table, ...groups])),
  ]);
}
