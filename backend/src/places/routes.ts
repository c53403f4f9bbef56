import { TEXT_LIMITS } from "@date-record/core/limits";
import { latitudeSchema, longitudeSchema } from "@date-record/core/scalars";
import { phrase } from "@date-record/core/text";
import { z } from "zod";

import type { Api } from "../http/api";
import { memberOf } from "../http/auth";
import { numberText } from "../http/numberText";
import { optionalPositionFields, positionIn } from "../http/positionText";
import type { Services } from "../services";
import { Catalogue } from "./catalogue";
import { SavedPlaces } from "./saved";
import { suggestByName, suggestNearby } from "./suggestions";

const nearbyQuery = z.object({ lat: numberText(latitudeSchema), lon: numberText(longitudeSchema) });
const searchQuery = z.object({
  q: phrase("The search", TEXT_LIMITS.searchQuery),
  ...optionalPositionFields,
});

export async function placeRoutes(app: Api, { config, db }: Services): Promise<void> {
  const catalogue = new Catalogue(config.dataDir);
  const savedPlaces = new SavedPlaces(db.read);
  app.addHook("onClose", async () => catalogue.close());

  app.get("/places/nearby", { schema: { querystring: nearbyQuery } }, async (request) => {
    const saved = await savedPlaces.of(memberOf(request).coupleId);
    return { places: suggestNearby(catalogue, saved, request.query) };
  });

  app.get("/places/search", { schema: { querystring: searchQuery } }, async (request) => {
    const { query } = request;
    const saved = await savedPlaces.of(memberOf(request).coupleId);
    return { places: await suggestByName(catalogue, saved, query.q, positionIn(query)) };
  });
}
