import { randomUUID } from "expo-crypto";

import type { Device } from "./device";
import { notifier } from "./notifier";
import { photoFiles } from "./photoFiles";
import { serverAddress } from "./serverAddress";
import { openSocket } from "./socket";
import { storage } from "./storage";
import { deviceZone } from "./timeZone";
import { showToast } from "./toast";
import { tokenVault } from "./tokenVault";

export function thisDevice(): Device {
  return {
    storage,
    vault: tokenVault,
    files: photoFiles,
    notifier,
    network: { baseUrl: serverAddress(), openSocket },
    clock: {
      now: () => Date.now(),
      zone: deviceZone,
      after(ms, task) {
        const timer = setTimeout(task, ms);
        return () => clearTimeout(timer);
      },
    },
    newId: randomUUID,
    showToast,
  };
}
