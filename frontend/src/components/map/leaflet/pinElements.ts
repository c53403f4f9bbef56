// Names are only ever set as text, never as markup.
import type { Pin } from "@/store/view/map";
import { iconPaths } from "@/theme/iconPaths";
import { formatCount } from "@/utils/format";

import { captionOf, lookOf, PIN_SIZE } from "../pinLooks";

function span(className: string, content: string | Node): HTMLElement {
  const element = document.createElement("span");
  element.className = className;
  element.append(content);
  return element;
}

function svg(tag: string, attributes: Record<string, string | number>): SVGElement {
  const element = document.createElementNS("http://www.w3.org/2000/svg", tag);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, `${value}`);
  return element;
}

export function pinElement(pin: Pin): HTMLElement {
  const { icon, fill, ink } = lookOf(pin.kind);
  const drawing = svg("svg", { viewBox: "0 0 24 24", width: PIN_SIZE.icon, height: PIN_SIZE.icon });
  drawing.append(
    svg("path", {
      d: iconPaths[icon],
      fill: "none",
      stroke: ink,
      "stroke-width": 1.8,
      "stroke-linecap": "round",
      "stroke-linejoin": "round",
    }),
  );
  const disc = span("disc", drawing);
  disc.style.background = fill;
  disc.append(span("name", captionOf(pin)));
  return disc;
}

export const clusterElement = (count: number): HTMLElement =>
  span("disc count", formatCount(count));
