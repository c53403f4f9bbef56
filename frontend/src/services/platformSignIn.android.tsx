import {
  GoogleSignin,
  GoogleSigninButton,
  isErrorWithCode,
  statusCodes,
} from "@react-native-google-signin/google-signin";

import { size } from "@/theme/tokens";

import type { PlatformSignIn } from "./platformSignInTypes";

/** The token's audience. Without one Google issues no identity token. */
const webClientId = (): string | undefined => process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;

export const platformSignIn: PlatformSignIn = {
  provider: "google",
  name: "Google",
  isAvailable: async () => Boolean(webClientId()),
  async prove() {
    try {
      GoogleSignin.configure({ webClientId: webClientId() });
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Otherwise the last account is used again without a question.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === "cancelled") return null;
      if (!response.data.idToken) throw new Error("Google gave no identity token.");
      // This library has no way to set a nonce.
      return { provider: "google", idToken: response.data.idToken };
    } catch (cause) {
      const message =
        isErrorWithCode(cause) && cause.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE
          ? "This needs Google Play services. Install or update them, then try again."
          : "Google couldn't confirm who you are. Please try again.";
      throw new Error(message, { cause });
    }
  },
  Button: ({ onPress }) => (
    <GoogleSigninButton
      testID="platform-sign-in"
      size={GoogleSigninButton.Size.Wide}
      color="light"
      style={{ width: "100%", height: size.button }}
      onPress={onPress}
    />
  ),
};
