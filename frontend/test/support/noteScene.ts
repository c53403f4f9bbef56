export const SPOT = { lat: 37.55, lon: 127 };
export const WORDS = { title: "Look up", body: "This is where I first saw you laugh." };

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

/** A position due south of the spot, in the form that browsers and expo-location share. */
export const southOfSpot = (metres, accuracy = 20) => ({
  latitude: SPOT.lat - metres / METRES_PER_DEGREE,
  longitude: SPOT.lon,
  accuracy,
});

/** Saves a cafe, `metres` south of the spot, and gives its id. */
export function addCafe(user, name = "Café Brisa", metres = 0) {
  const { latitude: lat, longitude: lon } = southOfSpot(metres);
  return user.put("place", { name, category: "cafe", lat, lon });
}

/** Hides a note through the API, and gives its id. */
export async function hideAtCafe(author, { name = undefined, metres = 0, ...fields } = {}) {
  return author.put("note", { ...WORDS, placeId: await addCafe(author, name, metres), ...fields });
}

export function openOnSite(recipient, noteId) {
  const fix = { ...SPOT, accuracy: 10, fixAt: Date.now() };
  return recipient.call("POST", `/notes/${noteId}/open`, fix);
}
