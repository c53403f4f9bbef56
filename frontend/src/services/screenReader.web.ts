// A browser speaks changes to a live region, which has to be in the page beforehand.
const region = document.createElement("div");
region.setAttribute("aria-live", "polite");
region.style.cssText = "position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0";
document.body.append(region);

/** Says something to a screen reader, if one is on. */
export function speak(message: string): void {
  region.textContent = message;
}
