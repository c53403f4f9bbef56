import type { ComponentType } from "react";

import type { Provider, ProviderProof } from "@date-record/core/api/requests";

export interface PlatformSignIn {
  provider: Provider;
  name: string;
  /** Whether this build, on this phone, can do it. */
  isAvailable(): Promise<boolean>;
  /** Shows the system's sheet and gives a new token, or null if the user backs out. */
  prove(): Promise<ProviderProof | null>;
  /** The platform's own button, which its brand rules ask for. */
  Button: ComponentType<{ onPress: () => void }>;
}
