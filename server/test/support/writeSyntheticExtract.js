import {writeFile} from 'node:fs/promises';
import {deflateSync} from 'node:zlib';
import Pbf from 'pbf';

// Field numbers follow fileformat.proto and osmformat.proto of the OSM PBF format.
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];
const FIRST_GENERATED_ID = 900000000000;

function encodeMessage(writeFields) {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodeDeltas(values) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeFileBlock(blockType, bytes) {
  const blob = encodeMessage(pbf => {
    pbf.writeVarintField(2, bytes.length);
    pbf.writeBytesField(3, deflateSync(bytes));
  });
  const header = encodeMessage(pbf => {
    pbf.writeStringField(1, blockType);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function writeNode(pbf, {id, lat, lon}) {
  pbf.writeSVarintField(1, id);
  pbf.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
  pbf.writeSVarintField(9, Math.round(lon * UNITS_PER_DEGREE));
}

function writeWay(pbf, {id, nodeIds}) {
  pbf.writeVarintField(1, id);
  pbf.writePackedSVarint(8, encodeDeltas(nodeIds));
}

function writeRelation(pbf, {id, members}, getStringIndex) {
  const roleIndexes = members.map(member => getStringIndex(member.role));
  const typeIndexes = members.map(member => MEMBER_TYPES.indexOf(member.type));
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(8, roleIndexes);
  pbf.writePackedSVarint(9, encodeDeltas(members.map(member => member.ref)));
  pbf.writePackedVarint(10, typeIndexes);
}

function encodeDataBlock(elements, groupFieldNumber, writeElement) {
  const stringIndexes = new Map([['', 0]]);
  function getStringIndex(text) {
    if (!stringIndexes.has(text)) {
      stringIndexes.set(text, stringIndexes.size);
    }
    return stringIndexes.get(text);
  }
  function encodeElement(element) {
    const {tags = {}} = element;
    return encodeMessage(pbf => {
      writeElement(pbf, element, getStringIndex);
      pbf.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
      pbf.writePackedVarint(3, Object.values(tags).map(getStringIndex));
    });
  }

  const group = encodeMessage(pbf => {
    for (const element of elements.toSorted((a, b) => a.id - b.id)) {
      pbf.writeBytesField(groupFieldNumber, encodeElement(element));
    }
  });
  const stringTable = encodeMessage(pbf => {
    for (const text of stringIndexes.keys()) {
      pbf.writeStringField(1, text);
    }
  });
  const block = encodeMessage(pbf => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, group);
  });
  return encodeFileBlock('OSMData', block);
}

/** Gives the points of each way a node; ways share the node of an equal point. */
function resolveWayNodes(ways) {
  const nodesByPoint = new Map();
  function getNodeId([lon, lat]) {
    const key = `${lon},${lat}`;
    if (!nodesByPoint.has(key)) {
      const id = FIRST_GENERATED_ID + nodesByPoint.size;
      nodesByPoint.set(key, {id, lon, lat});
    }
    return nodesByPoint.get(key).id;
  }
  const resolvedWays = ways.map(way => ({
    ...way,
    nodeIds: way.points.map(getNodeId),
  }));
  return {resolvedWays, wayNodes: [...nodesByPoint.values()]};
}

/** The closed ring of `[lon, lat]` points around `[west, south, east, north]`. */
export function buildRectangle([west, south, east, north]) {
  // prettier-ignore
  return [[west, south], [east, south], [east, north], [west, north], [west, south]];
}

/**
 * Writes an OSM PBF file.
 *
 * - `nodes`: `{id, lat, lon, tags}`
 * - `ways`: `{id, points: [[lon, lat], ...], tags}`; closed when the last point equals the first
 * - `relations`: `{id, members: [{type: 'way', ref, role: 'outer'}], tags}`
 */
export async function writeSyntheticExtract(
  filePath,
  {nodes = [], ways = [], relations = []},
) {
  const {resolvedWays, wayNodes} = resolveWayNodes(ways);
  const header = encodeMessage(pbf =>
    pbf.writeStringField(4, 'OsmSchema-V0.6'),
  );
  await writeFile(filePath, [
    encodeFileBlock('OSMHeader', header),
    encodeDataBlock([...nodes, ...wayNodes], 1, writeNode),
    encodeDataBlock(resolvedWays, 3, writeWay),
    encodeDataBlock(relations, 4, writeRelation),
  ]);
}
