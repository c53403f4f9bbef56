import { readConfig, startServer } from "./server";

try {
  const server = await startServer(readConfig(process.env));
  console.log(`Couple Date Record is running at ${server.url}`);
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.close());
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  const advice = code === "EADDRINUSE" ? "\nSet PORT to a free port." : "";
  console.error(`The server could not start. ${message || code}${advice}`);
  process.exitCode = 1;
}
