import notifee, { AuthorizationStatus } from "@notifee/react-native";

/** Reads the permission without asking for it. */
export async function areNotificationsDenied(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.DENIED;
}
