import { randomUUID } from "node:crypto";

import { expect } from "vitest";

export const PASSWORD = "correct horse";

export interface Reply {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** Parsed JSON, or undefined for any other content. */
  body: any;
}

/** One device, speaking to a test server over HTTP. */
export class Client {
  id = "";
  email = "";
  coupleId = "";

  constructor(
    public server: { url: string },
    public token = "",
  ) {}

  /** A string or a form is sent as it is, anything else as JSON. */
  async call(method: string, path: string, body?: unknown, headers = {}): Promise<Reply> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !isForm && { "content-type": "application/json" }),
        ...headers,
      },
      body: isForm || typeof body === "string" ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get("content-type")?.includes("json");
    const { status } = response;
    return {
      status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(String(bytes)) : undefined,
    };
  }

  get(path: string) {
    return this.call("GET", path);
  }

  post(path: string, body: unknown = {}) {
    return this.call("POST", path, body);
  }

  /** Sends changes and gives their results. */
  async push(...changes: object[]) {
    const sentAt = new Date().toISOString();
    const reply = await this.post("/sync", { coupleId: this.coupleId, sentAt, changes });
    expect(reply.status, String(reply.bytes)).toBe(200);
    return reply.body.results as any[];
  }

  async put(type: string, id: string, fields: unknown, editedAt?: number) {
    return (await this.push(change("put", type, id, fields, editedAt)))[0];
  }

  async remove(type: string, id: string) {
    return (await this.push(change("delete", type, id)))[0];
  }

  /** Creates a record, which must succeed, and gives its lasting id. */
  async create(type: string, fields: object, editedAt?: number): Promise<string> {
    const result = await this.put(type, randomUUID(), fields, editedAt);
    expect(result.error).toBeUndefined();
    return result.id;
  }

  /** Pulls every page. */
  async pull(since?: string) {
    const records: any[] = [];
    for (let cursor = since; ;) {
      const reply = await this.get(cursor ? `/sync?since=${cursor}` : "/sync");
      expect(reply.status, String(reply.bytes)).toBe(200);
      records.push(...reply.body.records);
      cursor = reply.body.cursor;
      if (!reply.body.more) return { records, cursor: cursor! };
    }
  }

  async record(id: string) {
    return (await this.pull()).records.find((record) => record.id === id);
  }

  async all(type: string) {
    return (await this.pull()).records.filter((record) => record.type === type && !record.deleted);
  }

  openNote(id: string, fix: object) {
    return this.post(`/notes/${id}/open`, { accuracy: 20, fixAt: Date.now(), ...fix });
  }

  /** The same user on another device. */
  async signInAgain() {
    const { body } = await this.post("/auth/signin", { email: this.email, password: PASSWORD });
    return Object.assign(new Client(this.server), this, { token: body.token });
  }
}

export function change(op: string, type: string, id: string, fields?: unknown, at = Date.now()) {
  return { changeId: randomUUID(), op, type, id, editedAt: new Date(at).toISOString(), fields };
}

export async function signUp(server: { url: string }, nickname?: string) {
  const client = new Client(server);
  client.email = `${randomUUID()}@example.com`;
  const reply = await client.post("/auth/signup", {
    email: client.email,
    password: PASSWORD,
    nickname,
  });
  expect(reply.status, String(reply.bytes)).toBe(200);
  return Object.assign(client, { token: reply.body.token, id: reply.body.user.id });
}

export async function pair(inviter: Client, joiner: Client) {
  const { code } = (await inviter.post("/pair/code")).body;
  const reply = await joiner.post("/pair/join", { code });
  expect(reply.status, String(reply.bytes)).toBe(200);
  inviter.coupleId = joiner.coupleId = reply.body.couple.id;
}

export async function newCouple(server: { url: string }): Promise<[Client, Client]> {
  const [ana, ben] = await Promise.all([signUp(server, "Ana"), signUp(server, "Ben")]);
  await pair(ana, ben);
  return [ana, ben];
}

/** A reply as "403 too_far", or "200". */
export const outcome = ({ status, body }: Reply) => [status, body?.error?.code].join(" ").trim();

/** A change's result as its error code, or "applied". */
export const verdict = (result: any) => result.error?.code ?? result.status;
