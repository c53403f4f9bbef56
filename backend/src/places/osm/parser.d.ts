// The parser ships its generated message readers without types.

declare module "osm-pbf-parser-node/proto/fileformat.js" {
  import type Pbf from "pbf";

  export const BlobHeader: { read(pbf: Pbf): { type: string; datasize: number } };
  export const Blob: {
    /** `data` names the field that holds the bytes. */
    read(pbf: Pbf): { raw: Buffer | null; zlib_data: Buffer | null; data: string | null };
  };
}

declare module "osm-pbf-parser-node/proto/osmformat.js" {
  import type Pbf from "pbf";

  export const HeaderBlock: { read(pbf: Pbf): { required_features: string[] } };
}
