import { randomUUID } from "node:crypto";

import { switchedNetwork } from "./transport";

/** A device held in memory, with switches for its storage, clock and network. It outlives journals. */
export function memoryDevice(baseUrl) {
  const { network, switches, requests } = switchedNetwork(baseUrl);
  switches.hints = false;
  const values = new Map<string, string>();
  const files = new Map<string, Blob>();
  const faults = { read: (_key) => false, write: (_key) => false };
  const seen = { toasts: [], notifications: [], reminders: new Map(), bytesWritten: 0 };
  const timers = new Set<{ at: number; task: () => void }>();
  let secret = null;
  let skewMs = 0;

  const now = () => Date.now() + skewMs;
  const under = (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));
  function failIf(fault, keys) {
    if (keys.some(fault)) throw new Error("Storage fault");
  }

  const device = {
    network,
    newId: randomUUID,
    showToast: (message) => void seen.toasts.push(message),
    storage: {
      claim: async () => "granted" as const,
      keys: async () => [...values.keys()],
      async read(keys) {
        failIf(faults.read, keys);
        return keys.map((key) => values.get(key) ?? null);
      },
      async write(entries) {
        failIf(
          faults.write,
          entries.map(([key]) => key),
        );
        for (const [key, value] of entries) {
          values.set(key, value);
          seen.bytesWritten += Buffer.byteLength(value);
        }
      },
      async remove(keys) {
        failIf(faults.write, keys);
        keys.forEach((key) => values.delete(key));
      },
    },
    vault: {
      read: async () => secret,
      write: async (value) => void (secret = value),
      clear: async () => void (secret = null),
    },
    files: {
      keep: async (path, source) => void files.set(path, source.file),
      writeJpeg: async (path, bytes) => void files.set(path, new Blob([bytes])),
      uri: async (path) => (files.has(path) ? `memory:${path}` : null),
      formPart: async (path) => files.get(path) ?? null,
      list: async (folder) => under(folder).map((path) => path.slice(folder.length + 1)),
      remove: async (path) => void files.delete(path),
      removeFolder: async (folder) => under(folder).forEach((path) => files.delete(path)),
    },
    notifier: {
      register: async () => {},
      send: async (_userId, kind, payload) => void seen.notifications.push({ kind, ...payload }),
      schedule: async (id, date, content) => void seen.reminders.set(id, { date, ...content }),
      scheduledIds: async () => [...seen.reminders.keys()],
      cancel: async (ids) => ids.forEach((id) => seen.reminders.delete(id)),
      clear: async () => seen.reminders.clear(),
    },
    clock: {
      now,
      zone: () => "UTC",
      after(ms, task) {
        const timer = { at: now() + ms, task };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
    },
  };

  /** Moves this device's clock, and runs the timers that fall due. */
  function advance(ms) {
    skewMs += ms;
    for (const timer of [...timers]) if (timer.at <= now() && timers.delete(timer)) timer.task();
  }

  return { device, switches, requests, values, files, faults, seen, advance };
}
