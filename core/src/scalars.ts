import { z } from "zod";

/** `YYYY-MM-DD`: a date on the wall, never converted between zones. */
export type PlainDate = string;
/** ISO 8601 in UTC. */
export type Instant = string;

export const idSchema = z.guid("Expected a UUID.").toLowerCase();
export const plainDateSchema = z.iso.date("Expected a real date, as YYYY-MM-DD.");
export const instantSchema = z.iso
  .datetime({ offset: true, error: "Expected an ISO 8601 time with a zone.", abort: true })
  .overwrite((time) => (time.endsWith("Z") ? time : new Date(time).toISOString()));

const degrees = (label: string, limit: number): z.ZodNumber => {
  const message = `${label} must be a number from -${limit} to ${limit}.`;
  return z.number(message).min(-limit, message).max(limit, message);
};
export const latitudeSchema = degrees("Latitude", 90);
export const longitudeSchema = degrees("Longitude", 180);

/** One line that names the field and the cause. */
export function describeIssues(error: z.ZodError): string {
  const [issue] = error.issues;
  if (!issue) return error.message;
  return issue.path.length > 0 ? `${issue.path.join(".")}: ${issue.message}` : issue.message;
}
