import { setStringAsync } from "expo-clipboard";

import { showToast } from "./toast";

/** Copies text and says whether it worked. On plain http, expo-clipboard copies by selection. */
export async function copyText(text: string, confirmation = "Copied."): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? confirmation : "Couldn't copy. Select the text and copy it by hand.");
}
