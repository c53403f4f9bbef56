import sharp from "sharp";

import * as outdoors from "./outdoors";
import * as tables from "./tables";

const SCENES = { ...outdoors, ...tables };
export type Scene = keyof typeof SCENES;

export function drawPicture(scene: Scene): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 1000 1000">${SCENES[scene]().join("")}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
