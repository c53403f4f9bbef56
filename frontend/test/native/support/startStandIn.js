const { fork } = require("node:child_process");
const { once } = require("node:events");

module.exports = async function startStandIn() {
  const child = fork(require.resolve("../../support/standInProcess.ts"), {
    execArgv: ["--import", "tsx"],
  });
  const [url] = await Promise.race([
    once(child, "message"),
    once(child, "exit").then(() => Promise.reject(new Error("The backend didn't start."))),
  ]);
  process.env.STAND_IN_URL = url;
  child.unref();
  child.channel.unref();
};
