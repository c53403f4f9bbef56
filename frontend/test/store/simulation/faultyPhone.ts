import { setImmediate as nextTurn } from "node:timers/promises";

import { createJournal } from "@/store/journal";
import { selectTable } from "@/store/view/tables";

import { memoryDevice } from "../../support/memoryDevice";

const never = () => new Promise(() => {});

/** The app's real store on a device that can be killed between any two effects. */
export function faultyPhone(url, user, clockErrorMs) {
  const hardware = memoryDevice(url);
  const { device } = hardware;
  const delivered = [];
  let life = { effectsLeft: 0, timers: new Set<() => void>() };
  const inFlight = new Set();

  function boot() {
    life.effectsLeft = 0;
    const mine = (life = { effectsLeft: Infinity, timers: new Set() });
    // Once killed, the old app does nothing more and hears nothing more.
    const mortal =
      (effect) =>
      async (...args) => {
        if (mine.effectsLeft <= 0) return never();
        const result = effect(...args);
        inFlight.add(result);
        await Promise.allSettled([result]);
        inFlight.delete(result);
        return --mine.effectsLeft > 0 ? result : never();
      };
    const allMortal = (service): any =>
      Object.fromEntries(Object.entries(service).map(([name, effect]) => [name, mortal(effect)]));

    async function adapter(config) {
      const reply = await device.network.adapter(config);
      if (config.method === "post" && config.url === "/sync") {
        delivered.push(config);
        const { changes } = JSON.parse(config.data);
        JSON.parse(reply.data).results.forEach(({ id }, index) => {
          phone.learnedAliases[changes[index].id] = id;
        });
      }
      return reply;
    }

    phone.journal = createJournal({
      ...device,
      storage: allMortal(device.storage),
      vault: allMortal(device.vault),
      files: allMortal(device.files),
      notifier: allMortal(device.notifier),
      network: { ...device.network, adapter: mortal(adapter) },
      clock: {
        now: () => Date.now() + clockErrorMs,
        after(_ms, task) {
          const timer = () => task();
          mine.timers.add(timer);
          return () => void mine.timers.delete(timer);
        },
      },
    });
    void phone.journal.start();
  }

  const phone = {
    ...hardware,
    user,
    journal: null,
    learnedAliases: {},
    boot,
    isAlive: () => life.effectsLeft > 0,
    /** Lets the app run until it rests, or kills it after so many effects. */
    async runFor(effects) {
      life.effectsLeft = effects;
      await phone.idle();
      if (phone.isAlive()) life.effectsLeft = Infinity;
    },
    state: () => phone.journal.store.getState(),
    all: (type): any[] => [...selectTable(phone.state(), type).values()],
    fireTimers() {
      for (const timer of [...life.timers]) if (life.timers.delete(timer)) timer();
    },
    /** The network delivers an old request a second time. */
    async repeatRequest(pick) {
      const config = pick(delivered);
      if (config) await device.network.adapter(config).catch(() => {});
    },
    async idle() {
      do {
        await Promise.allSettled(inFlight);
        await nextTurn();
      } while (inFlight.size > 0);
    },
    heal() {
      Object.assign(hardware.switches, { offline: false, loseReplies: false, refuseWith: null });
      Object.assign(hardware.faults, { read: () => false, write: () => false });
    },
  };
  return phone;
}
