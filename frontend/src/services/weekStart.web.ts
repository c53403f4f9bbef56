type WithWeeks = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Not from expo-localization, which finds none in a browser. Monday where the browser won't say. */
export function weekStart(): number {
  const locale: WithWeeks = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
