// The real backend, run as a child so that a test can move its clock.
import { readConfig, startServer } from "@date-record/backend/server";

const SystemDate = Date;
let shiftMs = 0;

globalThis.Date = new Proxy(SystemDate, {
  construct: (target, args) =>
    args.length > 0 ? Reflect.construct(target, args) : new target(target.now() + shiftMs),
  get: (target, key) => (key === "now" ? () => target.now() + shiftMs : target[key]),
});

const server = await startServer(readConfig(process.env));
process.on("message", (message: { shiftMs: number }) => {
  shiftMs = message.shiftMs;
  process.send("shifted");
});
process.on("disconnect", () => process.exit());
process.send({ url: server.url });
