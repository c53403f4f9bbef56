import { closeSync, openSync, writeSync } from "node:fs";
import { deflateSync } from "node:zlib";

import Pbf from "pbf";

// Writes .osm.pbf files as https://wiki.openstreetmap.org/wiki/PBF_Format describes them.

type Tags = Record<string, string>;

export type ExtractElement = { id: number; tags?: Tags } & (
  { lat: number; lon: number } | { nodes: number[] } | { ways: number[] }
);

const ELEMENTS_PER_BLOCK = 8000;
const WAY_MEMBER = 1;

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: number[]): number[] =>
  values.map((value, at) => value - (values[at - 1] ?? 0));

function framed(type: string, content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function dataBlock(elements: ExtractElement[]): Uint8Array {
  const strings = new Map([["", 0]]);
  const indexOf = (text: string): number => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text)!;
  };
  const tagged = ({ id, tags = {} }: ExtractElement, rest: (pbf: Pbf) => void): Uint8Array =>
    message((pbf) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
      pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
      rest(pbf);
    });

  const nodes = elements.filter((element) => "lat" in element);
  const dense = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(indexOf), 0]),
    );
  });
  const ways = elements
    .filter((element) => "nodes" in element)
    .map((way) => tagged(way, (pbf) => pbf.writePackedSVarint(8, deltas(way.nodes))));
  const relations = elements
    .filter((element) => "ways" in element)
    .map((relation) =>
      tagged(relation, (pbf) => {
        pbf.writePackedVarint(
          8,
          relation.ways.map(() => indexOf("outer")),
        );
        pbf.writePackedSVarint(9, deltas(relation.ways));
        pbf.writePackedVarint(
          10,
          relation.ways.map(() => WAY_MEMBER),
        );
      }),
    );

  const repeated = (field: number, items: Uint8Array[]): Uint8Array =>
    message((pbf) => items.forEach((item) => pbf.writeBytesField(field, item)));
  return message((pbf) => {
    pbf.writeBytesField(
      1,
      repeated(
        1,
        [...strings.keys()].map((text) => Buffer.from(text)),
      ),
    );
    for (const group of [repeated(2, [dense]), repeated(3, ways), repeated(4, relations)]) {
      pbf.writeBytesField(2, group);
    }
  });
}

/** Writes nodes (`lat`, `lon`), ways (`nodes`) and relations (`ways`), and returns `path`. */
export function writeExtract(
  path: string,
  elements: Iterable<ExtractElement>,
  requiredFeatures = ["OsmSchema-V0.6", "DenseNodes"],
): string {
  const file = openSync(path, "w");
  const header = message((pbf) =>
    requiredFeatures.forEach((name) => pbf.writeStringField(4, name)),
  );
  writeSync(file, framed("OSMHeader", header));
  const pending: ExtractElement[] = [];
  const flush = (): number => writeSync(file, framed("OSMData", dataBlock(pending.splice(0))));
  for (const element of elements) if (pending.push(element) === ELEMENTS_PER_BLOCK) flush();
  if (pending.length > 0) flush();
  closeSync(file);
  return path;
}

/** A named cafe as a node. */
export function cafeNode(
  id: number,
  name: string,
  lat: number,
  lon: number,
  tags: Tags = {},
): ExtractElement {
  return { id, lat, lon, tags: { amenity: "cafe", name, ...tags } };
}
