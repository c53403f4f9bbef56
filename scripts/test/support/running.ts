import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

interface Running {
  url: string;
  output: string;
  /** Gives its exit status. */
  stop(signal?: NodeJS.Signals): Promise<number>;
}

/** Starts a server, and waits until its output matches `ready`. */
export async function startPrinting(
  command: string,
  args: string[],
  options: SpawnOptions,
  ready: RegExp,
): Promise<Running> {
  const child = spawn(command, args, { ...options, stdio: ["ignore", "pipe", "pipe"] });
  const closed = once(child, "close");
  let output = "";
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (text) => ready.test((output += text)) && resolve(null));
    }
    closed.then(() => reject(new Error(`${command} ended early:\n${output}`)), reject);
  });
  return {
    url: /http:\/\/127\.0\.0\.1:\d+/.exec(output)[0],
    output,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
