import { ADMIN_COMMANDS, runCommand } from "./admin/commands";

await runCommand("npm run admin --", ADMIN_COMMANDS);
