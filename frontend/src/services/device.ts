import type { AxiosAdapter } from "axios";

import type { Notifier } from "@date-record/core/notifier";

// What the store needs from a device. It takes these as arguments, so the same code
// runs on a phone, in a browser and under simulated faults.

export type StorageClaim = "granted" | "insecure";

export interface KeyValueStorage {
  /** Resolves once this copy of the app is the only writer; calls `onWait` if another is. */
  claim(onWait: () => void): Promise<StorageClaim>;
  keys(): Promise<readonly string[]>;
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

export interface TokenVault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** A picked image: a file address on a phone, the bytes in a browser. */
export interface PhotoSource {
  uri: string;
  file?: Blob;
}

/** Files in the app's own storage. Paths are relative, since iOS moves the container. */
export interface PhotoFiles {
  keep(path: string, source: PhotoSource): Promise<void>;
  writeJpeg(path: string, bytes: ArrayBuffer): Promise<void>;
  /** An address that an image view can show, or null when there is no such file. */
  uri(path: string): Promise<string | null>;
  /** The file as a multipart form takes it, or null when there is no such file. */
  formPart(path: string): Promise<Blob | null>;
  list(folder: string): Promise<string[]>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}

export interface DeviceNotifier extends Notifier {
  /** The reminders that are scheduled and haven't shown yet. */
  scheduledIds(): Promise<string[]>;
  cancel(ids: string[]): Promise<void>;
  /** Takes back everything shown or scheduled. */
  clear(): Promise<void>;
}

export interface LiveSocket {
  send(message: string): void;
  close(): void;
}

export interface LiveSocketEvents {
  onOpen(): void;
  onMessage(): void;
  onClose(): void;
}

export interface Network {
  baseUrl: string;
  adapter?: AxiosAdapter;
  openSocket(url: string, events: LiveSocketEvents): LiveSocket;
}

export interface Clock {
  now(): number;
  /** The time zone's IANA name, which can change at any moment. */
  zone(): string;
  /** Runs `task` after `ms`, and returns a way to cancel it. */
  after(ms: number, task: () => void): () => void;
}

export interface Device {
  storage: KeyValueStorage;
  vault: TokenVault;
  files: PhotoFiles;
  notifier: DeviceNotifier;
  network: Network;
  clock: Clock;
  newId(): string;
  showToast(message: string): void;
}
