import type { Space } from "../space";
import { ratingEdit } from "./places";

export const ratePlace = (space: Space, placeId: string, stars: number): Promise<void> =>
  space.save({ edits: [ratingEdit(space, placeId, stars)] });
