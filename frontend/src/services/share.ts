import { Share } from "react-native";

import { copyText } from "./clipboard";

/** Opens the share sheet. Where there is none, as in most desktop browsers, copies the text. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    const dismissed = error instanceof Error && error.name === "AbortError";
    if (!dismissed) await copyText(message, "Copied. Paste it into a message.");
  }
}
