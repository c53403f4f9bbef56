import type { Position } from "@date-record/core/geo";

import { ExtractFile, type Block, type OsmElement, type Tags } from "./blocks";
import { NodePositions } from "./nodePositions";

type ElementType = OsmElement["type"];
type ElementOf<T extends ElementType> = Extract<OsmElement, { type: T }>;

export interface OsmFeature {
  type: ElementType;
  id: number;
  tags: Tags;
  /** A node's point, a way's line or a multipolygon's ways, broken where nodes are missing. */
  lines: Position[][];
}

/** `done` runs from 0 to 1 within each step. */
export type ReportProgress = (step: string, done: number) => void;

/**
 * Streams the nodes, ways and multipolygons that `isWanted` picks, each with its geometry.
 * The file is read in several passes, so that only the wanted ways' nodes are ever held.
 */
export async function* readFeatures(
  path: string,
  isWanted: (tags: Tags, type: ElementType) => boolean,
  report: ReportProgress,
): AsyncGenerator<OsmFeature> {
  const extract = await ExtractFile.open(path);
  const typesIn = new Map<Block, Set<ElementType>>();
  const picked = <T extends OsmElement>(element: T): element is T & { tags: Tags } =>
    element.tags !== undefined && isWanted(element.tags, element.type);

  /** Yields block by block, skipping those already seen to hold none of this type. */
  async function* pass<T extends ElementType>(
    step: string,
    type: T,
  ): AsyncGenerator<ElementOf<T>[]> {
    const blocks = extract.blocks.filter((block) => typesIn.get(block)?.has(type) ?? true);
    for (const [index, block] of blocks.entries()) {
      const elements = await extract.elementsOf(block);
      if (!typesIn.has(block)) typesIn.set(block, new Set(elements.map((element) => element.type)));
      yield elements.filter((element): element is ElementOf<T> => element.type === type);
      report(step, (index + 1) / blocks.length);
    }
  }

  try {
    const areas: { id: number; tags: Tags; wayIds: number[] }[] = [];
    for await (const relations of pass("Finding areas", "relation")) {
      for (const { id, tags, members } of relations.filter(picked)) {
        if (tags.type !== "multipolygon") continue;
        const wayIds = members.filter(({ type }) => type === "way").map(({ ref }) => ref);
        areas.push({ id, tags, wayIds });
      }
    }

    const memberWays = new Map(
      areas.flatMap(({ wayIds }) => wayIds.map((id) => [id, [] as number[]])),
    );
    const positions = new NodePositions();
    for await (const ways of pass("Finding outlines", "way")) {
      for (const way of ways) {
        if (memberWays.has(way.id)) memberWays.set(way.id, way.refs);
        if (memberWays.has(way.id) || picked(way)) positions.want(way.refs);
      }
    }
    positions.stopWanting();

    for await (const nodes of pass("Reading points", "node")) {
      for (const node of nodes) positions.offer(node.id, node);
      for (const { id, tags, lat, lon } of nodes.filter(picked)) {
        yield { type: "node", id, tags, lines: [[{ lat, lon }]] };
      }
    }

    for await (const ways of pass("Reading outlines", "way")) {
      for (const { id, tags, refs } of ways.filter(picked)) {
        const lines = positions.linesOf(refs);
        if (lines.length > 0) yield { type: "way", id, tags, lines };
      }
    }
    for (const { id, tags, wayIds } of areas) {
      const lines = wayIds.flatMap((wayId) => positions.linesOf(memberWays.get(wayId) ?? []));
      if (lines.length > 0) yield { type: "relation", id, tags, lines };
    }
  } finally {
    await extract.close();
  }
}
