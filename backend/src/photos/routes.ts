import { idSchema } from "@date-record/core/scalars";
import multipart from "@fastify/multipart";
import { z } from "zod";

import type { Api } from "../http/api";
import { memberOf } from "../http/auth";
import { notFound } from "../http/refusal";
import type { Services } from "../services";
import { readCopy } from "./download";
import { FORM_LIMITS, readPhotoForm } from "./form";
import { IncomingPhoto } from "./incoming";
import { uploadPhoto } from "./upload";

/** A phone that loses its signal never closes the connection, and its half file would stay. */
const GIVE_UP_ON_SILENCE_MS = 5 * 60 * 1000;
const SWEEP_EVERY_MS = 5 * 60 * 1000;

const downloadSchema = {
  params: z.object({ id: z.string() }),
  querystring: z.object({ size: z.enum(["thumb", "full"]).default("full") }),
};

export async function photoRoutes(app: Api, services: Services): Promise<void> {
  await app.register(multipart, { limits: FORM_LIMITS });
  const sweep = (): Promise<void> =>
    IncomingPhoto.sweep(services).catch((err: unknown) =>
      app.log.error({ err }, "Unfinished uploads could not be cleared"),
    );
  let sweeping = sweep();
  await sweeping;
  const sweepTimer = setInterval(() => (sweeping = sweep()), SWEEP_EVERY_MS).unref();
  app.addHook("onClose", () => (clearInterval(sweepTimer), sweeping));

  app.post("/photos", async (request) => {
    request.raw.setTimeout(GIVE_UP_ON_SILENCE_MS);
    // After that the silence is the server's own, while the photo waits for its turn.
    request.raw.once("end", () => request.raw.setTimeout(0));
    try {
      const { id, fields } = await uploadPhoto(
        services,
        memberOf(request),
        await readPhotoForm(request),
      );
      return { photo: { type: "photo", id, ...fields } };
    } finally {
      // A sender whose file is left unread would stall, and never see the reply.
      request.raw.unpipe().resume();
    }
  });

  app.get("/photos/:id", { schema: downloadSchema }, async (request, reply) => {
    reply.header("cache-control", "no-store");
    const id = idSchema.safeParse(request.params.id).data;
    if (!id) throw notFound();
    const jpeg = await readCopy(services, request.session, id, request.query.size);
    return reply.type("image/jpeg").send(jpeg);
  });
}
