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

/** The same for every reply, so Helmet is asked once. */
export const SECURITY_HEADERS = helmetHeaders();
