import { WEB_EXPORT } from "../webExport";
import { startDemo } from "./demo";
import { NOTE_TO_FIND, PLACES } from "./samples";

const { url, ana, ben } = await startDemo(WEB_EXPORT);
const { name, lat, lon } = PLACES[NOTE_TO_FIND.place];

console.log(`
The demo is running at ${url}

Sign in as one partner in a normal window, and as the other in a private one:
  ${ana.email}  ${ana.password}
  ${ben.email}  ${ben.password}

To open a locked note, as Ana go to Notes, tap the envelope at ${name} and allow location.
Then in Chrome's DevTools, under More tools > Sensors > Location, enter:
  latitude ${lat}, longitude ${lon}, accuracy 20

Ctrl+C stops the demo and deletes its journal.`);
