import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from "@notifee/react-native";
import { Platform } from "react-native";

import type { ScheduledContent } from "@date-record/core/notifier";

import type { DeviceNotifier } from "./device";
import { contentOf } from "./notificationContent";
import { reportTap } from "./notificationTaps";

const CHANNELS = {
  partner: { id: "partner", name: "From your partner", importance: AndroidImportance.HIGH },
  reminders: { id: "reminders", name: "Reminders", importance: AndroidImportance.HIGH },
};

// Android drops a notification whose channel is missing. Creating one twice is harmless.
const createChannels = (): Promise<void> => notifee.createChannels(Object.values(CHANNELS));

// Notifee renders a title and body as HTML on Android.
const asText = (text: string): string =>
  Platform.OS === "android" ? text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`) : text;

function notificationOf({ title, body, data }: ScheduledContent, channelId: string): Notification {
  return {
    title: asText(title),
    body: asText(body),
    data: data ?? {},
    // Without a press action, a tap on Android doesn't open the app.
    android: { channelId, pressAction: { id: "default" } },
    ios: { sound: "default" },
  };
}

/** Notifee sets no alarm at all when asked for an exact one that Android doesn't allow. */
async function alarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification?.data);
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

export const notifier: DeviceNotifier = {
  /** With no push vendor there is no token to hand over, only the system's permission to ask for. */
  async register() {
    await createChannels();
    // iOS reports the tap that launched the app as an event; Android has to be asked.
    if (Platform.OS === "android") {
      reportTap((await notifee.getInitialNotification())?.notification.data);
    }
    await notifee.requestPermission();
  },
  async send(_userId, kind, payload) {
    await createChannels();
    await notifee.displayNotification(
      notificationOf(contentOf(kind, payload), CHANNELS.partner.id),
    );
  },
  async schedule(id, date, content) {
    await createChannels();
    const alarm = Platform.OS === "android" && { alarmManager: { type: await alarmType() } };
    await notifee.createTriggerNotification(
      { id, ...notificationOf(content, CHANNELS.reminders.id) },
      { type: TriggerType.TIMESTAMP, timestamp: date.getTime(), ...alarm },
    );
  },
  scheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: (ids) => notifee.cancelTriggerNotifications(ids),
  clear: () => notifee.cancelAllNotifications(),
};
