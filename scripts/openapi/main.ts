import { writeFile } from "node:fs/promises";

import { format, resolveConfig } from "prettier";

import { OPENAPI_FILE, openApiDocument } from "./document";

const style = { ...(await resolveConfig(OPENAPI_FILE)), filepath: OPENAPI_FILE };
await writeFile(OPENAPI_FILE, await format(JSON.stringify(await openApiDocument()), style));
console.log(`Wrote ${OPENAPI_FILE}`);
