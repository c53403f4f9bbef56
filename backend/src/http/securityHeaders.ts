import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from "node:http";
import { Socket } from "node:net";

import helmet from "helmet";

const CONTENT_POLICY = {
  "img-src": ["'self'", "blob:", "data:"],
  "connect-src": ["'self'", "blob:", "data:"],
  "style-src": ["'self'", "'unsafe-inline'"],
  "font-src": ["'self'", "data:"],
  // It would break the app on a plain-HTTP address.
  "upgrade-insecure-requests": null,
};

function helmetHeaders(): OutgoingHttpHeaders {
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  const setHeaders = helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } });
  setHeaders(response.req, response, () => {});
  return { ...response.getHeaders() };
}

const FOR_PAGES = helmetHeaders();

/** Forbids everything, which leaves Helmet's other headers nothing to govern. */
const FOR_DATA = {
  "content-security-policy": "default-src 'none';frame-ancestors 'none'",
  "cross-origin-resource-policy": FOR_PAGES["cross-origin-resource-policy"],
  "strict-transport-security": FOR_PAGES["strict-transport-security"],
  "x-content-type-options": FOR_PAGES["x-content-type-options"],
};

/** Both sets are made once. A write is only ever answered with JSON, and gets the short one. */
export function securityHeadersFor(method: string): OutgoingHttpHeaders {
  return method === "GET" || method === "HEAD" ? FOR_PAGES : FOR_DATA;
}
