export async function areNotificationsDenied(): Promise<boolean> {
  return window.Notification?.permission === "denied";
}
