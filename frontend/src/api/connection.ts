import { create, isAxiosError, type AxiosRequestConfig } from "axios";

import { REFUSAL_STATUS, type RefusalBody } from "@date-record/core/api/replies";

import type { Clock, Network } from "@/services/device";

import { ApiError, type FailureCode } from "./errors";

const TIMEOUT_MS = 20_000;
// A slow reply says little about the server's clock at the moment it arrives.
const SLOWEST_CLOCK_SAMPLE_MS = 3_000;

export interface Connection {
  request<Reply>(config: AxiosRequestConfig): Promise<Reply>;
  /** The server's clock minus this device's, as of the last reply. */
  clockOffsetMs(): number;
}

interface Options {
  network: Network;
  clock: Clock;
  token?: string;
  signal?: AbortSignal;
  onFailure?(code: FailureCode): void;
}

const serverError = (): ApiError =>
  new ApiError("server_error", "The server had a problem. Please try again in a moment.");

/** An image request reads its refusal as bytes. */
function readRefusal(data: unknown): RefusalBody | undefined {
  try {
    const body = data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    return Object.hasOwn(REFUSAL_STATUS, body.error.code) ? body.error : undefined;
  } catch {
    return undefined;
  }
}

function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response) {
    return new ApiError("offline", "Can't reach the server. Check your connection and try again.");
  }
  // Only the backend's own refusals count: a proxy's 401 or 404 page must not drop anyone's work.
  const refusal = readRefusal(error.response.data);
  return refusal ? new ApiError(refusal.code, refusal.message, refusal) : serverError();
}

export function connect({ network, clock, token, signal, onFailure }: Options): Connection {
  // No default Content-Type: with one, axios turns a photo's form into JSON.
  const http = create({
    baseURL: network.baseUrl,
    adapter: network.adapter,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
  });
  let offsetMs: number | undefined;

  return {
    clockOffsetMs: () => offsetMs ?? 0,
    async request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
      const sentAt = clock.now();
      const { data, headers } = await http.request(config).catch((cause: unknown) => {
        const error = toApiError(cause);
        onFailure?.(error.code);
        throw error;
      });
      // A captive portal answers 200 with a page of its own.
      if (config.responseType === "arraybuffer") {
        if (headers["content-type"] !== "image/jpeg") throw serverError();
        return data;
      }
      if (typeof data?.serverTime !== "string") throw serverError();
      const now = clock.now();
      if (offsetMs === undefined || now - sentAt <= SLOWEST_CLOCK_SAMPLE_MS) {
        offsetMs = Date.parse(data.serverTime) - now;
      }
      return data;
    },
  };
}
