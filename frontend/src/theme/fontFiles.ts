// By subpath: the packages' roots would put every weight into the bundle.
import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { Fraunces_400Regular } from "@expo-google-fonts/fraunces/400Regular";
import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold";

import { fonts } from "./tokens";

export const fontFiles = {
  [fonts.regular]: DMSans_400Regular,
  [fonts.semibold]: DMSans_600SemiBold,
  [fonts.bold]: DMSans_700Bold,
  [fonts.serif]: Fraunces_400Regular,
  [fonts.serifBold]: Fraunces_700Bold,
};
