import { expect, test } from "vitest";

import { signUp } from "../support/client";
import { bundledServer, spawnServer } from "../support/process";
import { storageForTest } from "../support/server";

test("ten times over, three processes start at once on empty storage", async () => {
  const program = await bundledServer();
  for (let round = 0; round < 10; round += 1) {
    const { settings } = await storageForTest();
    const servers = await Promise.all([1, 2, 3].map(() => spawnServer(settings, program)));
    const user = await signUp(servers[0]);
    for (const server of servers) {
      user.server = server;
      expect((await user.get("/me")).status).toBe(200);
      expect(server.output()).not.toMatch(/"level":50/);
      await server.kill();
    }
  }
});
