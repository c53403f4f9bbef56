import { amendment, creation, deletion } from "@/store/edits";

import { dinner } from "../phones";

// What a partner may do. Each gives a save, from what that phone shows, or nothing.
// Every text is unique, so the end state tells which write won.

const PLACE_NAMES = ["Brisa", "Miradouro", "Ramen Ya"];
const EDITABLE_TEXT = { memory: "text", entry: "title", specialDay: "title", answer: "answer" };
const DELETABLE = ["memory", "entry", "specialDay", "comment", "note", "place", "photo"];

const mine = (phone, type) =>
  phone.all(type).filter((record) => {
    const owned =
      type === "photo" ? phone.all("memory").find(({ id }) => id === record.memoryId) : record;
    return (
      type === "entry" || (owned?.authorId ?? owned?.userId ?? phone.user.id) === phone.user.id
    );
  });

async function keptPhoto({ space, image }) {
  const photo = { id: space.newId(), width: 8, height: 8, takenAt: null, lat: null, lon: null };
  await space.photos.keep(photo.id, { uri: "", file: new Blob([image]) });
  return photo;
}

/** Padded with a character that JSON spells in six, so a short run fills many cache pages. */
const essay = (word, length = 2000) => word.padEnd(length, "\u0001");

const one = (type, space, fields) => ({ edits: [creation(type, space.newId(), fields)] });

export const DEEDS = {
  async recordMemory(scene) {
    const { phone, space, random, word } = scene;
    const known = random.chance(50) && random.pick(phone.all("place"));
    const [placeId, memoryId] = [known ? known.id : space.newId(), space.newId()];
    const place = { name: random.pick(PLACE_NAMES), category: "cafe", lat: 41, lon: -8 } as const;
    return {
      edits: [
        known ? null : creation("place", placeId, place),
        creation("memory", memoryId, { placeId, visitDate: "2027-01-05", text: essay(word) }),
      ],
      photos: random.chance(30)
        ? [{ photo: await keptPhoto(scene), home: { memoryId, position: 0 } }]
        : [],
    };
  },
  answer({ phone, space, random, word }) {
    const memory = random.pick(phone.all("memory"));
    const question = { questionKey: word, questionText: "How was it?" };
    return memory && one("answer", space, { memoryId: memory.id, ...question, answer: word });
  },
  rate({ phone, space, random }) {
    const place = random.pick(phone.all("place"));
    return place && one("rating", space, { placeId: place.id, stars: 1 + random.below(5) });
  },
  async hideNote(scene) {
    const { space, random, word } = scene;
    const photo = random.chance(20) ? await keptPhoto(scene) : null;
    const note = one("note", space, {
      title: word,
      body: essay(word, 1000),
      lat: 41,
      lon: -8,
      photoId: photo?.id,
    });
    return { ...note, photos: photo ? [{ photo, home: { noteId: note.edits[0].id } }] : [] };
  },
  plan: ({ space, word }) => one("entry", space, dinner({ title: word })),
  markDay: ({ space, word }) =>
    one("specialDay", space, {
      kind: "custom",
      title: word,
      date: "2031-03-01",
      repeatsYearly: true,
    }),
  comment({ phone, space, random, word }) {
    const entry = random.pick(phone.all("entry"));
    return entry && one("comment", space, { entryId: entry.id, text: word });
  },
  reword({ phone, random, word }) {
    const record = random.pick(Object.keys(EDITABLE_TEXT).flatMap((type) => mine(phone, type)));
    return record && { edits: [amendment(record, { [EDITABLE_TEXT[record.type]]: word })] };
  },
  retitle({ phone, random, word }) {
    const entry = random.pick(phone.all("entry"));
    return entry && { edits: [amendment(entry, { title: word })] };
  },
  changeLead({ phone, random }) {
    const entry = random.pick(phone.all("entry"));
    return (
      entry && { edits: [amendment(entry, { reminderLeadMin: random.pick([null, 10, 60, 1440]) })] }
    );
  },
  remove({ phone, random }) {
    const record = random.pick(DELETABLE.flatMap((type) => mine(phone, type)));
    return record && { edits: [deletion(record)] };
  },
};
