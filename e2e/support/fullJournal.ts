import { hideAtCafe, openOnSite } from "../../frontend/test/support/noteScene";
import { picture } from "../../frontend/test/support/pictures";
import { BRISA, sampleMemory } from "../../frontend/test/support/sampleMemory";
import { hideWithPhoto } from "./notes";

export const LONG_NAME = "Restaurante e Marisqueira da Ribeira Antiga, junto à Ponte Dom Luís";
const STORY = "We missed the last tram, so we walked home along the river and shared one umbrella.";

/** Some of every kind of record, with long names and other scripts. */
export async function fillJournal({ ana, ben }) {
  const nickname = "Benedito Vasconcelos";
  await ben.put("user", { nickname, birthday: "1996-02-29" }, ben.id);
  // Their toasts would cover the header at moments that the clock decides.
  const notifPrefs = {
    calendarChanges: false,
    comments: false,
    reminders: false,
    specialDays: false,
  };
  await ana.put("user", { notifPrefs }, ana.id);
  const photos = await Promise.all([1, 2, 3].map(() => picture()));
  const longPlace = { ...BRISA, name: LONG_NAME, category: "restaurant" };
  const { placeId } = await sampleMemory(ana, { place: longPlace, text: STORY, photos });
  await sampleMemory(ben, { text: STORY });
  await ana.put("rating", { placeId, stars: 5 });
  await ben.put("rating", { placeId, stars: 3 });
  await ben.put("place", { name: "حديقة الأزهر", category: "park", lat: 30.04, lon: 31.26 });

  const today = new Date().toLocaleDateString("sv", { timeZone: "Europe/Lisbon" });
  const entryId = await ben.put("entry", {
    title: "Anniversary dinner with both families, 결혼기념일 저녁",
    start: `${today}T18:00:00Z`,
    end: `${today}T21:00:00Z`,
    allDay: false,
    placeId,
    isAppointment: true,
    reminderLeadMin: 60,
  });
  await ben.put("comment", { entryId, text: STORY });
  await ana.put("comment", { entryId, text: "楽しみ！ 🌹" });
  const day = { kind: "anniversary", title: "The day we met", repeatsYearly: true };
  await ana.put("specialDay", { ...day, date: `2020${today.slice(4)}` });

  await hideAtCafe(ben, { name: "남산 서울타워 전망대" });
  await openOnSite(ana, (await hideWithPhoto(ben)).noteId);
  await hideAtCafe(ana, { title: "Under the old plane tree", body: STORY });
  return { entryId };
}
