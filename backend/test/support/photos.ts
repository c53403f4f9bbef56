import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { request } from "node:http";
import path from "node:path";

import sharp from "sharp";

import type { Client } from "./client";

/** A plain picture, ready for `.jpeg()` or another format. */
export const picture = (width = 64, height = 48, background = "tomato") =>
  sharp({ create: { width, height, channels: 3, background }, limitInputPixels: false });

export function photoForm(fields: object, bytes: Uint8Array) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) {
    if (value !== undefined) form.append(name, String(value));
  }
  form.append("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
  return form;
}

export async function upload(client: Client, fields: object, bytes?: Uint8Array) {
  return client.post("/photos", photoForm(fields, bytes ?? (await picture().jpeg().toBuffer())));
}

/** Sends an upload in chunks, all but its last bytes. */
export async function beginUpload(client: Client, fields: object, bytes: Uint8Array) {
  const encoded = new Response(photoForm(fields, bytes));
  const body = Buffer.from(await encoded.arrayBuffer());
  const sending = request(`${client.server.url}/photos`, {
    method: "POST",
    agent: false,
    headers: {
      authorization: `Bearer ${client.token}`,
      connection: "keep-alive",
      "content-type": encoded.headers.get("content-type"),
    },
  });
  const status = new Promise((resolve) => {
    sending.on("response", (response) => resolve(response.resume().statusCode));
    sending.on("error", () => resolve("cut off"));
  });
  sending.write(body.subarray(0, -100));
  return {
    status,
    abort: () => sending.destroy(),
    finish: () => (sending.end(body.subarray(-100)), status),
  };
}

/** The names of a server's photo files, and of whatever lies among its unfinished uploads. */
export async function photoFiles({ dataDir }: { dataDir: string }) {
  const root = path.join(dataDir, "photos");
  const entries = await readdir(root, { recursive: true, withFileTypes: true }).catch(() => []);
  return entries
    .filter((entry) => entry.parentPath !== root)
    .map(({ name }) => name)
    .sort();
}

export const filesOf = (id: string) => [`${id}.full`, `${id}.original`, `${id}.thumb`];
