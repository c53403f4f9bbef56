import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  isAvailableAsync,
  signInAsync,
} from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import { size } from "@/theme/tokens";

import type { PlatformSignIn } from "./platformSignInTypes";

export const platformSignIn: PlatformSignIn = {
  provider: "apple",
  name: "Apple",
  // The build has Apple's entitlement only with this setting, which app.config.ts reads alike.
  isAvailable: async () =>
    /^(1|true)$/i.test(process.env.EXPO_PUBLIC_APPLE_SIGN_IN ?? "") && isAvailableAsync(),
  async prove() {
    const nonce = randomUUID();
    try {
      // The library passes the nonce on as it is, and the server expects its hash in the token.
      // No scopes: an account needs neither a name nor an e-mail address.
      const { identityToken } = await signInAsync({
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      // `signInAsync` rejects a credential that has no token.
      return { provider: "apple", idToken: identityToken!, nonce };
    } catch (cause) {
      if ((cause as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
      throw new Error("Apple couldn't confirm who you are. Please try again.", { cause });
    }
  },
  Button: ({ onPress }) => (
    <AppleAuthenticationButton
      testID="platform-sign-in"
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={size.button / 2}
      style={{ height: size.button }}
      onPress={onPress}
    />
  ),
};
