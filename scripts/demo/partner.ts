import { randomUUID } from "node:crypto";

import type { SessionReply } from "@date-record/core/api/replies";
import type { PushReply } from "@date-record/core/api/sync";
import type { WritableFields, WritableType } from "@date-record/core/records/fields";

export const DAY_MS = 24 * 60 * 60 * 1000;

/** One of the demo's two users, who reaches the server only as the app does. */
export class Partner {
  readonly email: string;
  coupleId = "";
  private token = "";

  constructor(
    private readonly serverUrl: string,
    readonly nickname: string,
    readonly password: string,
  ) {
    this.email = `${nickname.toLowerCase()}@example.com`;
  }

  async post<Reply>(path: string, body: object): Promise<Reply> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.serverUrl + path, {
      method: "POST",
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(!isForm && { "content-type": "application/json" }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${path} was refused: ${await response.text()}`);
    return (await response.json()) as Reply;
  }

  async signUp(): Promise<void> {
    const { email, password, nickname } = this;
    const session = await this.post<SessionReply>("/auth/signup", { email, password, nickname });
    this.token = session.token;
  }

  /** Gives the new record's id. */
  create<T extends WritableType>(type: T, fields: WritableFields<T>, daysAgo = 0): Promise<string> {
    return this.put(type, randomUUID(), fields, daysAgo);
  }

  async put(type: WritableType, id: string, fields: object, daysAgo = 0): Promise<string> {
    const sentAt = new Date();
    const editedAt = new Date(sentAt.getTime() - daysAgo * DAY_MS);
    const { results } = await this.post<PushReply>("/sync", {
      coupleId: this.coupleId,
      sentAt,
      changes: [{ changeId: randomUUID(), op: "put", type, id, editedAt, fields }],
    });
    const { error } = results[0]!;
    if (error) throw new Error(`A sample ${type} was refused: ${error.message}`);
    return id;
  }

  async upload(fields: Record<string, string | number>, jpeg: Buffer): Promise<void> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
    form.append("file", new Blob([new Uint8Array(jpeg)]), "picture.jpg");
    await this.post("/photos", form);
  }
}
