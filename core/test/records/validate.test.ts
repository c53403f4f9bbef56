import { expect, test } from "vitest";

import { emailSchema, joinSchema, openNoteSchema } from "../../src/api/requests";
import { validateFields } from "../../src/records/validate";

const ID = "0b0e7b4e-8f0c-4a53-9d53-0c6f3e6d1a11";
const VALID = {
  place: { name: "Brisa", category: "cafe", lat: 0, lon: 0 },
  memory: { placeId: ID, visitDate: "2028-02-29" },
  answer: { memoryId: ID, questionKey: "k", questionText: "Q?", answer: "" },
  rating: { placeId: ID, stars: 5 },
  note: { title: "Hi", body: "", lat: 1, lon: 2 },
  entry: { title: "Dinner", start: "2027-05-20", end: "2027-05-20", allDay: true },
  comment: { entryId: ID, text: "Yes" },
  user: { nickname: "Ana", birthday: null, notifPrefs: {} },
};
const faultsIn = (type, changed) => {
  const result = validateFields(type, "create", { ...VALID[type], ...changed });
  return result.ok ? [] : result.problems.map(({ field }) => field);
};

test.each([
  ["place", "name", 80],
  ["memory", "text", 2000],
  ["answer", "answer", 500],
  ["note", "title", 40],
  ["note", "body", 1000],
  ["entry", "title", 60],
  ["comment", "text", 500],
  ["user", "nickname", 20],
])("%s.%s holds %i code points", (type, field, limit) => {
  for (const letter of ["a", "🥐"]) {
    expect(faultsIn(type, { [field]: letter.repeat(limit) })).toEqual([]);
    expect(faultsIn(type, { [field]: letter.repeat(limit + 1) })).toEqual([field]);
  }
});

test.each([
  ["place", { name: " \n" }, "name"],
  ["place", { name: "a\0b" }, "name"],
  ["place", { lat: 90.01 }, "lat"],
  ["place", { lon: NaN }, "lon"],
  ["place", { category: "zoo" }, "category"],
  ["memory", { visitDate: "2027-02-29" }, "visitDate"],
  ["memory", { placeId: null }, "placeId"],
  ["memory", { authorId: ID }, ""],
  ["rating", { stars: 4.5 }, "stars"],
  ["rating", { stars: 0 }, "stars"],
  ["note", { placeId: ID }, "placeId"],
  ["note", { lon: undefined }, "placeId"],
  ["entry", { end: "2027-05-19" }, "end"],
  ["entry", { allDay: false }, "start"],
  [
    "entry",
    { allDay: false, start: "2027-05-20T10:00:00Z", end: "2027-05-20T10:30:00+01:00" },
    "end",
  ],
  ["entry", { reminderLeadMin: 30 }, "reminderLeadMin"],
  ["user", { notifPrefs: { sms: true } }, "notifPrefs"],
])("%s with %j is refused at %j", (type, changed, field) => {
  expect(faultsIn(type, changed)).toEqual([field]);
});

test("an edit carries only its own fields, cleaned, and a span travels whole", () => {
  expect(validateFields("entry", "edit", { title: " Ramen ", placeId: ID.toUpperCase() })).toEqual({
    ok: true,
    fields: { title: "Ramen", placeId: ID },
  });
  expect(validateFields("memory", "edit", { text: null })).toEqual({
    ok: true,
    fields: { text: "" },
  });
  expect(validateFields("memory", "edit", {})).toEqual({ ok: true, fields: {} });
  expect(validateFields("entry", "edit", { start: "2027-05-20", allDay: true })).toMatchObject({
    problems: [{ field: "end" }],
  });
});

test("requests are read as people type them", () => {
  expect(emailSchema.parse(" Ana@Example.COM ")).toBe("ana@example.com");
  expect(joinSchema.parse({ code: "ａｂ3 – x7k" }).code).toBe("AB3X7K");
  const fix = { lat: 0, lon: 0, accuracy: 0, fixAt: "1970-01-01T01:00:01+01:00" };
  expect(openNoteSchema.parse(fix).fixAt).toBe(1000);
});
