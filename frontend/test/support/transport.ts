import axios, { AxiosError } from "axios";
import WebSocket from "ws";

import { multipart, sendHttp } from "./http";

/**
 * The stand-in's wire: a device's `network`, leading to a real backend, with switches.
 * `readUri` gives the bytes of a phone's `{uri}` form part.
 */
export function switchedNetwork(baseUrl, readUri = undefined) {
  const switches = {
    offline: false,
    delayMs: 0,
    /** A status to answer with, in place of the backend. */
    refuseWith: null,
    /** The backend acts, and the reply never arrives. */
    loseReplies: false,
    /** Limits the switches above to some requests. */
    only: (_request) => true,
    /** Off leaves a test in charge of when a device syncs. */
    hints: true,
  };
  const requests = [];
  const sockets = new Set<WebSocket>();

  async function bytesOf(part) {
    if (typeof part === "string") return part;
    return part.uri ? readUri(part.uri) : Buffer.from(await part.arrayBuffer());
  }

  async function encode(data) {
    if (data === undefined || typeof data === "string") return { body: data };
    const parts = data._parts ?? [...data.entries()];
    return multipart(await Promise.all(parts.map(async ([name, v]) => [name, await bytesOf(v)])));
  }

  async function adapter(config) {
    const request = { method: config.method.toUpperCase(), path: config.url, data: config.data };
    const faults = switches.only(request) ? { ...switches } : ({} as typeof switches);
    const lost = () => new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    if (faults.offline) throw lost();
    requests.push(request);
    if (faults.delayMs) await new Promise((resolve) => setTimeout(resolve, faults.delayMs));

    const { body, headers } = (await encode(config.data)) as any;
    const reply = faults.refuseWith
      ? { status: faults.refuseWith, headers: {}, bytes: Buffer.from("Refused") }
      : await sendHttp(axios.getUri(config), {
          method: request.method,
          headers: { ...config.headers.toJSON(), ...headers },
          body,
        }).catch(() => null);
    if (!reply || faults.loseReplies) throw lost();

    const data =
      config.responseType === "arraybuffer"
        ? new Uint8Array(reply.bytes).buffer
        : reply.bytes.toString();
    const response = { status: reply.status, statusText: "", headers: reply.headers, data, config };
    if (reply.status >= 300) throw new AxiosError("Refused", undefined, config, null, response);
    return response;
  }

  function openSocket(url, { onOpen, onMessage, onClose }) {
    if (!switches.hints) return { send() {}, close() {} };
    const socket = new WebSocket(url);
    sockets.add(socket);
    socket.on("open", onOpen);
    socket.on("message", () => !switches.offline && onMessage());
    // A close follows every error.
    socket.on("error", () => {});
    socket.on("close", () => sockets.delete(socket) && onClose());
    return socket;
  }

  return { network: { baseUrl, adapter, openSocket }, switches, requests };
}
