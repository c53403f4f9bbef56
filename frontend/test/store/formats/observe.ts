import { createHash } from "node:crypto";

import { DESCRIPTIONS } from "@date-record/core/records/descriptions";

import { selectIsPending, selectRefusedChanges, selectUploads } from "@/store/view/queue";

// What a fixture's users can see. It is recorded when the fixture is made, and compared ever after.

export const digest = (bytes: Uint8Array) => createHash("sha256").update(bytes).digest("hex");

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** Every record that the server gives a user, and each photo's copies or its refusal. */
export async function serverView(client, photoIds: string[]) {
  const photos = {};
  for (const id of photoIds) {
    for (const size of ["thumb", "full"]) {
      const { status, bytes } = await client.get(`/photos/${id}?size=${size}`);
      photos[`${id}.${size}`] = status === 200 ? digest(bytes) : status;
    }
  }
  return { records: byId((await client.pull()).records), photos };
}

export function phoneView(phone) {
  const state = phone.state();
  const shown = Object.keys(DESCRIPTIONS).flatMap((type) => phone.all(type));
  const view = {
    session: state.session,
    records: byId(shown),
    aliases: state.cache.aliases,
    pending: shown
      .map(({ id }) => id)
      .filter((id) => selectIsPending(state, id))
      .sort(),
    refused: selectRefusedChanges(state),
    uploads: selectUploads(state),
    drafts: state.work.drafts,
  };
  return JSON.parse(JSON.stringify(view));
}
