import { open, type FileHandle } from "node:fs/promises";
import { inflateSync } from "node:zlib";

import type { Position } from "@date-record/core/geo";
import { parse } from "osm-pbf-parser-node";
import { Blob, BlobHeader } from "osm-pbf-parser-node/proto/fileformat.js";
import { HeaderBlock } from "osm-pbf-parser-node/proto/osmformat.js";
import Pbf from "pbf";

// The file's framing is read here, and each block by the parser. Its own stream throws outside
// any promise on a cut-off file, buffers a file of another kind whole, and cannot skip blocks.
// Format: https://wiki.openstreetmap.org/wiki/PBF_Format

export type Tags = Readonly<Record<string, string | undefined>>;

export type OsmElement = { id: number; tags?: Tags } & (
  | ({ type: "node" } & Position)
  | { type: "way"; refs: number[] }
  | { type: "relation"; members: { type: OsmElement["type"]; ref: number; role: string }[] }
);

/** Where one block lies in the file. */
export interface Block {
  start: number;
  length: number;
}

/** The file is at fault, and the message says how. */
export class BadExtract extends Error {}

const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];

const NOT_AN_EXTRACT = "is not an OpenStreetMap extract (.osm.pbf).";
const DAMAGED = "is damaged. Download it again.";
const TRUNCATED = "is truncated. Download it again.";

export class ExtractFile {
  /** Every data block, in the file's order. */
  readonly blocks: Block[] = [];

  private constructor(
    private readonly path: string,
    private readonly file: FileHandle,
  ) {}

  /** Walks the framing first, so that a cut-off download fails at once however large it is. */
  static async open(path: string): Promise<ExtractFile> {
    const file = await open(path).catch((error: NodeJS.ErrnoException) => {
      throw error.code === "ENOENT" ? new BadExtract(`There is no file ${path}.`) : error;
    });
    const extract = new ExtractFile(path, file);
    try {
      await extract.findBlocks();
      return extract;
    } catch (error) {
      await extract.close();
      throw error;
    }
  }

  async elementsOf(block: Block): Promise<OsmElement[]> {
    const bytes = await this.unpack(block);
    return this.decode(DAMAGED, () => parse(bytes, {}) as OsmElement[]);
  }

  close(): Promise<void> {
    return this.file.close();
  }

  private async findBlocks(): Promise<void> {
    const stats = await this.file.stat();
    if (!stats.isFile() || stats.size < 4) throw this.fault(NOT_AN_EXTRACT);

    for (let at = 0; at < stats.size;) {
      const unreadable = at === 0 ? NOT_AN_EXTRACT : DAMAGED;
      const headerLength = (await this.read({ start: at, length: 4 })).readUInt32BE();
      if (headerLength > MAX_HEADER_BYTES) throw this.fault(unreadable);
      const header = await this.read({ start: at + 4, length: headerLength });
      const { type, datasize } = this.decode(unreadable, () => BlobHeader.read(new Pbf(header)));
      const isKnown = type === "OSMHeader" || (type === "OSMData" && at > 0);
      if (!isKnown || datasize <= 0 || datasize > MAX_BLOCK_BYTES) throw this.fault(unreadable);

      const block = { start: at + 4 + headerLength, length: datasize };
      at = block.start + block.length;
      if (at > stats.size) throw this.fault(TRUNCATED);
      if (type === "OSMData") this.blocks.push(block);
      else await this.checkFeatures(block);
    }
    if (this.blocks.length === 0) throw this.fault("holds no map data. It may be truncated.");
  }

  private async checkFeatures(block: Block): Promise<void> {
    const bytes = await this.unpack(block);
    const needed = this.decode(DAMAGED, () => HeaderBlock.read(new Pbf(bytes))).required_features;
    const unknown = needed.find((feature) => !KNOWN_FEATURES.includes(feature));
    if (unknown)
      throw this.fault(`needs "${unknown}", which is not supported. Use a plain extract.`);
  }

  private async unpack(block: Block): Promise<Buffer> {
    const packed = await this.read(block);
    const { raw, zlib_data, data } = this.decode(DAMAGED, () => Blob.read(new Pbf(packed)));
    if (raw) return raw;
    if (!zlib_data) throw this.fault(data ? `is packed as ${data}; only zlib is read.` : DAMAGED);
    return this.decode(DAMAGED, () => inflateSync(zlib_data, { maxOutputLength: MAX_BLOCK_BYTES }));
  }

  private async read({ start, length }: Block): Promise<Buffer> {
    const { buffer, bytesRead } = await this.file.read(Buffer.alloc(length), 0, length, start);
    if (bytesRead < length) throw this.fault(TRUNCATED);
    return buffer;
  }

  private decode<T>(problem: string, read: () => T): T {
    try {
      return read();
    } catch (cause) {
      throw this.fault(problem, cause);
    }
  }

  private fault(problem: string, cause?: unknown): BadExtract {
    return new BadExtract(`${this.path} ${problem}`, { cause });
  }
}
