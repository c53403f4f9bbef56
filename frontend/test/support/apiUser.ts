import { randomUUID } from "node:crypto";

import { multipart, sendHttp } from "./http";

export const PASSWORD = "two coffees please";

/** A user driven straight through the API, to set a scene or to play the other partner. */
export async function signUpUser(baseUrl, nickname) {
  const email = `${randomUUID()}@example.com`;
  let token;

  async function send(method, path, { headers, body }) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const options = { method, headers: { ...authorization, ...headers }, body };
    const { status, bytes } = await sendHttp(baseUrl + path, options);
    if (status !== 200) throw new Error(`${method} ${path}: ${status} ${bytes}`);
    return JSON.parse(bytes.toString());
  }

  const call = (method, path, json = undefined) =>
    send(method, path, {
      headers: json && { "content-type": "application/json" },
      body: json && JSON.stringify(json),
    });

  async function change(op, type, id, fields = undefined) {
    const now = new Date().toISOString();
    const changes = [{ changeId: randomUUID(), op, type, id, editedAt: now, fields }];
    const { results } = await call("POST", "/sync", {
      coupleId: user.coupleId,
      sentAt: now,
      changes,
    });
    if (results[0].error) throw new Error(`${op} ${type}: ${results[0].error.message}`);
    return results[0].id;
  }

  async function records(type = undefined) {
    const all = new Map();
    for (let page: any = { more: true }; page.more;) {
      page = await call(
        "GET",
        page.cursor ? `/sync?since=${encodeURIComponent(page.cursor)}` : "/sync",
      );
      for (const record of page.records) all.set(record.id, record);
    }
    return [...all.values()].filter((record) => !record.deleted && (!type || record.type === type));
  }

  const session = await call("POST", "/auth/signup", { email, password: PASSWORD, nickname });
  token = session.token;
  const user = {
    id: session.user.id,
    coupleId: null,
    email,
    password: PASSWORD,
    nickname,
    token,
    call,
    records,
    /** Creates or edits a record, and gives its id. */
    put: (type, fields, id = randomUUID()) => change("put", type, id, fields),
    remove: (type, id) => change("delete", type, id),
    /** `home` is `{memoryId, position}` or `{noteId}`. */
    async upload(home, bytes, id = randomUUID()) {
      const form = multipart([...Object.entries({ id, ...home }), ["file", bytes]]);
      return (await send("POST", "/photos", form)).photo;
    },
  };
  return user;
}

export async function pairUsers(inviter, joiner) {
  const { code } = await inviter.call("POST", "/pair/code", {});
  const { couple } = await joiner.call("POST", "/pair/join", { code });
  inviter.coupleId = joiner.coupleId = couple.id;
}

export async function signUpCouple(baseUrl) {
  const [ana, ben] = await Promise.all([signUpUser(baseUrl, "Ana"), signUpUser(baseUrl, "Ben")]);
  await pairUsers(ana, ben);
  return { ana, ben };
}
