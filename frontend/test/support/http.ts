import { request } from "node:http";

/** One request through Node itself, since the phone presets replace the global fetch. */
export function sendHttp(url, { method = "GET", headers = {}, body = undefined } = {}) {
  return new Promise<{ status: number; headers: any; bytes: Buffer }>((resolve, reject) => {
    const length = body === undefined ? {} : { "content-length": Buffer.byteLength(body) };
    const outgoing = request(url, { method, headers: { ...headers, ...length } }, (reply) => {
      const chunks = [];
      reply.on("data", (chunk) => chunks.push(chunk));
      reply.on("error", reject);
      reply.on("end", () =>
        resolve({ status: reply.statusCode, headers: reply.headers, bytes: Buffer.concat(chunks) }),
      );
    });
    outgoing.on("error", reject);
    outgoing.end(body);
  });
}

/** Encodes `[name, text or bytes]` pairs as a multipart body. */
export function multipart(parts) {
  const boundary = "test-boundary-7f3a9c";
  const chunks = parts.flatMap(([name, value]) => {
    const isFile = value instanceof Uint8Array || Buffer.isBuffer(value);
    const file = isFile ? '; filename="photo"\r\nContent-Type: application/octet-stream' : "";
    const head = `--${boundary}\r\nContent-Disposition: form-data; name="${name}"${file}\r\n\r\n`;
    return [Buffer.from(head), Buffer.from(isFile ? value : String(value)), Buffer.from("\r\n")];
  });
  return {
    headers: { "content-type": `multipart/form-data; boundary=${boundary}` },
    body: Buffer.concat([...chunks, Buffer.from(`--${boundary}--\r\n`)]),
  };
}
