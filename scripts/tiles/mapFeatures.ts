import type { Tags } from "@date-record/backend/places/osm/blocks";
import { readFeatures, type ReportProgress } from "@date-record/backend/places/osm/features";
import { distanceM, type Position } from "@date-record/core/geo";

import { drawableName } from "./lettering";

/** The first rule that fits decides. */
const KIND_RULES = [
  ["coast", "natural", /^coastline$/],
  ["mainRoad", "highway", /^(motorway|trunk|primary|secondary)$/],
  ["road", "highway", /^(tertiary|\w+_link)$/],
  ["street", "highway", /^(residential|unclassified|living_street|pedestrian|road)$/],
  ["path", "highway", /^(service|footway|path|steps|cycleway|track)$/],
  ["water", "natural", /^water$/],
  ["water", "waterway", /^(riverbank|dock)$/],
  ["water", "landuse", /^(reservoir|basin)$/],
  ["river", "waterway", /^(river|canal)$/],
  ["stream", "waterway", /^stream$/],
  ["park", "leisure", /^(park|garden|common)$/],
  ["park", "landuse", /^(forest|grass|recreation_ground|village_green|cemetery)$/],
  ["park", "natural", /^wood$/],
] as const;

export type Kind = (typeof KIND_RULES)[number][0] | "square";

export const STREET_KINDS: readonly Kind[] = ["mainRoad", "road", "street", "path"];

export interface MapFeature {
  kind: Kind;
  name?: string;
  lines: Position[][];
}

/** No real street runs this far between two nodes: one of them is misplaced. */
const LONGEST_STEP_M = 10_000;

function kindOf(tags: Tags): Kind | undefined {
  const kind = KIND_RULES.find(([, key, values]) => values.test(tags[key] ?? ""))?.[0];
  // Pavements, crossings and corridors would draw every street three times.
  const isClutter = /^(sidewalk|crossing)$/.test(tags.footway ?? "") || tags.indoor === "yes";
  const isBuried = (tags.tunnel ?? "no") !== "no" && kind !== "mainRoad" && kind !== "street";
  if (!kind || isClutter || isBuried) return undefined;
  const isArea = tags.area === "yes" || tags.type === "multipolygon";
  return isArea && STREET_KINDS.includes(kind) ? "square" : kind;
}

function withoutLeaps(line: Position[]): Position[][] {
  const parts: Position[][] = [];
  line.forEach((position, index) => {
    if (index === 0 || distanceM(line[index - 1]!, position) > LONGEST_STEP_M) parts.push([]);
    parts.at(-1)!.push(position);
  });
  return parts.filter((part) => part.length > 1);
}

/** An extract's streets, water and parks. */
export async function readMapFeatures(path: string, report: ReportProgress): Promise<MapFeature[]> {
  const features: MapFeature[] = [];
  const isDrawn = (tags: Tags, type: string): boolean => type !== "node" && !!kindOf(tags);
  for await (const feature of readFeatures(path, isDrawn, report)) {
    const { tags } = feature;
    const kind = kindOf(tags)!;
    const lines = STREET_KINDS.includes(kind)
      ? feature.lines.flatMap(withoutLeaps)
      : feature.lines.filter((line) => line.length > 1);
    const romanised = Object.keys(tags).filter((key) => /^name:.+(-Latn|_rm)/.test(key));
    const name = drawableName(
      ["name", "name:en", "int_name", ...romanised].map((key) => tags[key]),
    );
    if (lines.length > 0) features.push({ kind, name, lines });
  }
  return features;
}
