import path from "node:path";
import { fileURLToPath } from "node:url";

import type { Provider } from "@date-record/core/api/requests";
import { describeIssues } from "@date-record/core/scalars";
import { z } from "zod";

export interface ProviderSettings {
  /** Empty while this sign-in is off. */
  clientIds: string[];
  keysUrl: string;
}

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  webDir: string;
  databaseUrl: string | null;
  rateLimitScale: number;
  trustProxy: string | null;
  photoQuotaBytes: number;
  providers: Record<Provider, ProviderSettings>;
  /** Keeps the SQLite database in memory. No setting turns this on. */
  inMemory?: boolean;
  /** Where log lines go; standard output when left out. */
  log?: { write(line: string): void };
}

const GIGABYTE = 1024 ** 3;
const BUNDLED_WEB_DIR = fileURLToPath(new URL("../../frontend/dist", import.meta.url));

const positiveNumber = z.coerce.number("Expected a number.").positive("Expected more than 0.");
const commaList = z
  .string()
  .default("")
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("Expected a port number.").int().min(0).max(65_535).default(8080),
  DATA_DIR: z.string().default("./data"),
  WEB_DIR: z.string().default(BUNDLED_WEB_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "Expected a postgres:// address.")
    .optional(),
  RATE_LIMIT_SCALE: positiveNumber.default(1),
  TRUST_PROXY: z.string().optional(),
  PHOTO_QUOTA_GB: positiveNumber.default(100),
  APPLE_CLIENT_IDS: commaList,
  GOOGLE_CLIENT_IDS: commaList,
});

/** Reads the settings from environment variables. An empty one counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim())),
  );
  if (!parsed.success) throw new Error(`Bad setting ${describeIssues(parsed.error)}`);
  const settings = parsed.data;
  return {
    host: settings.HOST,
    port: settings.PORT,
    dataDir: path.resolve(settings.DATA_DIR),
    webDir: path.resolve(settings.WEB_DIR),
    databaseUrl: settings.DATABASE_URL ?? null,
    rateLimitScale: settings.RATE_LIMIT_SCALE,
    trustProxy: settings.TRUST_PROXY ?? null,
    photoQuotaBytes: Math.floor(settings.PHOTO_QUOTA_GB * GIGABYTE),
    providers: {
      apple: {
        clientIds: settings.APPLE_CLIENT_IDS,
        keysUrl: "https://appleid.apple.com/auth/keys",
      },
      google: {
        clientIds: settings.GOOGLE_CLIENT_IDS,
        keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
      },
    },
  };
}
