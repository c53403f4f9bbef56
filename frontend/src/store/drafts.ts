import type { Scope } from "./scope";
import { draftChanged } from "./state/work";
import { draftKey } from "./storage/workStorage";
import type { Serial } from "./tasks";

/** Keeps a half-filled form, or drops it when `value` is null. */
export type KeepDraft = (key: string, value: unknown) => void;

export function createDraftKeeper(scope: Scope, serial: Serial): KeepDraft {
  const { storage } = scope.device;
  const unwritten = new Map<string, unknown>();
  let hasWarned = false;

  // Keystrokes that arrive during a write share the next one.
  async function write(key: string): Promise<void> {
    const value = unwritten.get(key);
    unwritten.delete(key);
    const storageKey = draftKey(scope.owner, key);
    try {
      if (value === null) await storage.remove([storageKey]);
      else await storage.write([[storageKey, JSON.stringify(value)]]);
      hasWarned = false;
    } catch {
      if (!hasWarned) scope.device.showToast("Couldn't keep your draft. Is the device full?");
      hasWarned = true;
    }
  }

  return (key, value) => {
    scope.dispatch(draftChanged({ key, value }));
    const isWaiting = unwritten.has(key);
    unwritten.set(key, value);
    if (!isWaiting) void serial(() => write(key));
  };
}
