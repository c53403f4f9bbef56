type Listener = (route: string) => void;

let listener: Listener | null = null;
let unheard: string | null = null;

export function reportTap(data: Record<string, unknown> | undefined): void {
  const route = data?.route;
  if (typeof route !== "string") return;
  if (listener) listener(route);
  else unheard = route;
}

/** Also delivers a tap that launched the app, and so came before any screen listened. */
export function onNotificationTap(next: Listener): () => void {
  listener = next;
  if (unheard) next(unheard);
  unheard = null;
  return () => {
    if (listener === next) listener = null;
  };
}
