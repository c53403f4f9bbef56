import type { UnknownAction } from "@reduxjs/toolkit";

import type { Api } from "@/api/routes";
import type { Device } from "@/services/device";

import type { JournalState } from "./state/store";
import type { Owner } from "./storage/workStorage";

/** One user's time in one couple. Once it is closed, late replies and timers change nothing. */
export interface Scope {
  owner: Owner;
  device: Device;
  api: Api;
  isOpen(): boolean;
  /** Throws when closed. */
  state(): JournalState;
  dispatch(action: UnknownAction): void;
}
