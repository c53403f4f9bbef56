import { sendHttp } from "../../support/http";

const KEY_KINDS = ["cache/", "cache/head", "/batch/", "/announced", "account", ""];
const PATHS = ["/sync", "/photos", ""];

const someKeys = (random) => {
  const kind = random.pick(KEY_KINDS);
  return (key) => key.includes(kind);
};

function breakNetwork(phone, random, fault) {
  const path = random.pick(PATHS);
  Object.assign(phone.switches, fault, { only: (request) => request.path.includes(path) });
}

/** What may go wrong. A fault lasts until that phone next heals. */
export const MISHAPS = {
  goOffline: ({ phone }) => Object.assign(phone.switches, { offline: true, only: () => true }),
  loseReplies: ({ phone, random }) => breakNetwork(phone, random, { loseReplies: true }),
  failServer: ({ phone, random }) => breakNetwork(phone, random, { refuseWith: 503 }),
  repeatRequest: ({ phone, random }) => phone.repeatRequest(random.pick),
  failWrites: ({ phone, random }) => (phone.faults.write = someKeys(random)),
  restart: ({ phone }) => phone.boot(),
  async restartUnreadable({ phone, random }) {
    phone.faults.read = someKeys(random);
    phone.boot();
    await phone.idle();
    phone.faults.read = () => false;
  },
  async revokeToken({ phone }) {
    const token = JSON.parse(await phone.device.vault.read())?.token;
    await sendHttp(`${phone.device.network.baseUrl}/auth/signout`, {
      method: "POST",
      headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
      body: "{}",
    });
  },
};
