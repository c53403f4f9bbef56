import { NativeModules } from "react-native";

/** Stands in for the library's native half, as in its RNGoogleSigninModule.java. Its JavaScript runs. */
export const googlePlay = {
  getConstants: () => ({
    BUTTON_SIZE_STANDARD: 0,
    BUTTON_SIZE_WIDE: 1,
    BUTTON_SIZE_ICON: 2,
    SIGN_IN_CANCELLED: "12501",
    SIGN_IN_REQUIRED: "4",
    IN_PROGRESS: "ASYNC_OP_IN_PROGRESS",
    PLAY_SERVICES_NOT_AVAILABLE: "PLAY_SERVICES_NOT_AVAILABLE",
  }),
  configure: jest.fn(async (_options) => {}),
  playServicesAvailable: jest.fn(async () => true),
  signOut: jest.fn(async () => null),
  signIn: jest.fn(),
};

NativeModules.RNGoogleSignin = googlePlay;
