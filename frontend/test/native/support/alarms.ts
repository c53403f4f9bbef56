import notifee, { AlarmType, AndroidNotificationSetting } from "@notifee/react-native";
import validateNotification from "@notifee/react-native/dist/validators/validateNotification";
import validateTrigger from "@notifee/react-native/dist/validators/validateTrigger";
import { getCalendars } from "expo-localization";

/** Gives Notifee's mock a memory, behind Notifee's own checks of what it is given. */
export function fakeAlarms({ exactAllowed = true } = {}) {
  const triggers = new Map();
  const mocked = jest.mocked(notifee);
  const { ENABLED, DISABLED } = AndroidNotificationSetting;
  mocked.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 1,
    android: { alarm: exactAllowed ? ENABLED : DISABLED },
  } as any);
  mocked.createTriggerNotification.mockClear().mockImplementation(async (notification, trigger) => {
    validateNotification(notification);
    const { alarmManager } = validateTrigger(trigger) as any;
    // As on Android, where a refused exact alarm is only logged.
    const isDropped = !exactAllowed && alarmManager?.type >= AlarmType.SET_EXACT;
    if (!isDropped) triggers.set(notification.id, { notification, trigger });
    return notification.id;
  });
  mocked.getTriggerNotificationIds.mockImplementation(async () => [...triggers.keys()]);
  mocked.cancelTriggerNotifications.mockImplementation(async (ids) =>
    ids.forEach((id) => triggers.delete(id)),
  );
  mocked.cancelAllNotifications.mockImplementation(async () => triggers.clear());

  const held = () =>
    [...triggers.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);
  return {
    held,
    times: () => held().map(({ trigger }) => new Date(trigger.timestamp).toISOString()),
  };
}

export function moveToZone(timeZone) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone, firstWeekday: 2 }] as any);
}

/** Sets the phone's clock, which then runs on. The stand-in keeps the real time. */
export function setClock(time) {
  const shift = Date.parse(time) - performance.now();
  const now = jest
    .spyOn(Date, "now")
    .mockImplementation(() => Math.round(performance.now() + shift));
  return () => now.mockRestore();
}
