export const BRISA = { name: "Café Brisa", category: "cafe", lat: 41.15, lon: -8.61 };
export const ORDER = { questionKey: "cafe.order", questionText: "What did we order?" };

/** Records a memory with one answered question through the API. `photos` are their bytes. */
export async function sampleMemory(
  author,
  { place = BRISA, visitDate = "2026-11-08", text = "Window seat.", photos = [] } = {},
) {
  const placeId = await author.put("place", place);
  const memoryId = await author.put("memory", { placeId, visitDate, text });
  await author.put("answer", { memoryId, ...ORDER, answer: "Two espressos" });
  const photoIds = [];
  for (const [position, bytes] of photos.entries()) {
    photoIds.push((await author.upload({ memoryId, position }, bytes)).id);
  }
  return { placeId, memoryId, photoIds };
}
