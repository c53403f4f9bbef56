import type { LiveSocket, LiveSocketEvents } from "./device";

export function openSocket(url: string, events: LiveSocketEvents): LiveSocket {
  const socket = new WebSocket(url);
  socket.onopen = events.onOpen;
  socket.onmessage = events.onMessage;
  socket.onclose = events.onClose;
  return socket;
}
