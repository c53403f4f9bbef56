import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { REFUSAL_STATUS } from "@date-record/core/api/replies";
import { expect, test, vi } from "vitest";
import { z } from "zod";

import { Client, newCouple, PASSWORD, signUp } from "../../backend/test/support/client";
import { upload } from "../../backend/test/support/photos";
import { DINNER, fillJournal, SPOT } from "../../backend/test/support/samples";
import { serverForFile } from "../../backend/test/support/server";
import { OPENAPI_FILE, openApiDocument } from "../openapi/document";

const text = readFileSync(OPENAPI_FILE, "utf8");
const server = serverForFile();

// With its objects closed, so that a field that the document lacks is a failure too.
const closed = JSON.parse(text.replaceAll("#/components/schemas/", "#/$defs/"), (_key, value) =>
  value?.type === "object" ? { ...value, additionalProperties: false } : value,
);
const operations = Object.entries(closed.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([verb, rest]) => ({ method: verb.toUpperCase(), path, ...rest })),
);

function expectToFit(value, { content }, label: string) {
  const schema = { ...content["application/json"].schema, $defs: closed.components.schemas };
  expect(z.fromJSONSchema(schema).safeParse(value).error?.issues, label).toBeUndefined();
}

test("docs/openapi.json has every route as it is now (else: npm run openapi)", async () => {
  expect(JSON.parse(text)).toEqual(JSON.parse(JSON.stringify(await openApiDocument())));
});

test("every refusal's code is listed under some route", () => {
  expect(Object.keys(REFUSAL_STATUS).filter((code) => !text.includes(`\`${code}\``))).toEqual([]);
});

test("a route refuses a stranger exactly when it is said to need a token", async () => {
  for (const { method, path, security } of operations) {
    const { status } = await new Client(server).call(method, path.replace("{id}", randomUUID()));
    expect(status === 401, `${method} ${path}`).toBe(security === undefined);
  }
});

test("real requests, replies and refusals fit the document", async () => {
  const calls = vi.spyOn(Client.prototype, "call");
  const [ana, ben] = await newCouple(server);
  const { ids, notePhoto } = await fillJournal(ana, "Zimbro");
  await ana.create("note", { title: "Soon", body: "", ...SPOT, photoId: randomUUID() });
  await ben.put("entry", ids.entry, { title: DINNER.title });
  await ana.remove("comment", ids.comment);
  await ben.put("memory", ids.memory, { text: "Not mine to change." });
  await ben.pull();
  await ana.openNote(ids.note, SPOT);
  for (const fix of [{ lat: 0 }, { fixAt: 0 }, { accuracy: 99 }, {}]) {
    await ben.openNote(ids.note, { ...SPOT, ...fix });
  }
  await ana.pull();
  await upload(ben, { memoryId: ids.memory, position: 1 });
  await upload(ana, { memoryId: ids.memory, position: 1 }, Buffer.from("No picture."));
  const near = `/places/nearby?lat=${SPOT.lat}&lon=${SPOT.lon}`;
  for (const path of ["/health", "/me", near, "/places/search?q=Porto", "/places/search"]) {
    await ana.get(path);
  }
  for (const id of [notePhoto, randomUUID()]) await ben.get(`/photos/${id}`);
  await ana.post("/pair/code");
  await (await signUp(server)).post("/pair/join", { code: "000000" });
  await (await ana.signInAgain()).post("/auth/signout");
  await ana.post("/pair/leave");
  for (const path of ["/me", "/sync"]) await ana.get(path);
  for (const password of ["wrong", PASSWORD]) await ana.call("DELETE", "/me", { password });

  const answered = new Set();
  for (const [at, [method, address, sent]] of calls.mock.calls.entries()) {
    const { status, body } = await calls.mock.results[at].value;
    const path = address.split("?")[0].replace(/[0-9a-f-]{36}/, "{id}");
    const operation = operations.find((one) => one.method === method && one.path === path);
    const label = `${method} ${path} ${status}`;
    const response = operation.responses[status];
    expect(response, label).toBeDefined();
    if (body) expectToFit(body, response, label);
    if (status !== 200) expect(response.description, label).toContain(body.error.code);
    else answered.add(operation);
    if (status === 200 && sent && !(sent instanceof FormData)) {
      expectToFit(JSON.parse(JSON.stringify(sent)), operation.requestBody, label);
    }
  }
  expect(operations.filter((one) => !answered.has(one)).map(({ path }) => path)).toEqual(["/live"]);
});
