import { Worker } from "node:worker_threads";

import { PHOTO_LIMITS } from "@date-record/core/limits";

export interface RgbaPixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/**
 * One image of a HEIC file, already upright, or null if it is damaged. sharp's build has no HEVC
 * decoder, and this one blocks for seconds and never shrinks its heap, so each photo gets a
 * thread that ends with it.
 */
export async function decodeHeic(path: string, page: number): Promise<RgbaPixels | null> {
  const worker = new Worker(new URL("./heicWorker.js", import.meta.url), {
    workerData: { path, page, maxPixels: PHOTO_LIMITS.heicPixels },
    execArgv: [],
  });
  try {
    return await new Promise((resolve, reject) => {
      worker.on("message", resolve).on("error", reject);
      worker.on("exit", (code) => reject(new Error(`The HEIC decoder ended with code ${code}.`)));
    });
  } finally {
    await worker.terminate();
  }
}
