import { expect, type Page } from "@playwright/test";

/** Makes the app lay itself out for a font scale of 2, which react-native-web fixes at 1. */
export function reportLargeFontScale(page: Page) {
  return page.route(/\/index-\w+\.js$/, async (route) => {
    const source = await (await route.fetch()).text();
    expect(source.includes("fontScale:1,"), "the bundle sets a font scale").toBe(true);
    const body = source.replaceAll("fontScale:1,", "fontScale:2,");
    await route.fulfill({ contentType: "text/javascript", body });
  });
}

/**
 * Doubles all text now in the page, as a phone's font scale would. react-native-web drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's own tree.
 */
export function doubleText(page: Page) {
  return page.evaluate(() => {
    function scaleOf(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
      }
      return 2;
    }

    document.getElementById("doubled")?.remove();
    const texts = [...document.body.querySelectorAll<HTMLElement>("*")]
      .filter(
        (element) =>
          element.matches("input, textarea") ||
          [...element.childNodes].some((node) => node instanceof Text),
      )
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, scale: scaleOf(element) };
      });
    for (const { element, fontSize, lineHeight, scale } of texts) {
      const times = (length) => (length === "normal" ? length : `calc(${length} * ${scale})`);
      element.style.setProperty("--size", times(fontSize));
      element.style.setProperty("--line", times(lineHeight));
      element.dataset.doubled = "";
    }
    document.head.insertAdjacentHTML(
      "beforeend",
      `<style id="doubled">[data-doubled] {
        font-size: var(--size) !important; line-height: var(--line) !important }</style>`,
    );
  });
}

/** Says what is wrong with each text in front that can't be read whole. */
export function clippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    // A line's box is a little smaller than the font's own.
    const SLACK = 4;
    // Longer than any label or nickname: a preview of what users wrote, which a tap shows whole.
    const PREVIEW_FROM = 30;
    const ORDINARY_WORD = /(?<!\S)[A-Za-z]{2,12}(?![\w@])/g;

    function rectsOf(node, { 0: word, index }: RegExpExecArray) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    }

    function faultOf(node: Text) {
      const element = node.parentElement;
      const { textOverflow, webkitLineClamp, fontSize } = getComputedStyle(element);
      const isShortened =
        (textOverflow === "ellipsis" && element.scrollWidth > element.clientWidth) ||
        (webkitLineClamp !== "none" && element.scrollHeight > element.clientHeight + SLACK);
      if (isShortened && element.textContent.length < PREVIEW_FROM) return "is cut short";

      for (const word of node.data.matchAll(ORDINARY_WORD)) {
        const lines = new Set(rectsOf(node, word).map(({ top }) => top));
        if (lines.size > 1) return `breaks inside "${word[0]}"`;
      }

      // Word by word, since the space at a line's end may hang outside.
      const rects = isShortened
        ? [element.getBoundingClientRect()]
        : [...node.data.matchAll(/\S+/g)].flatMap((word) => rectsOf(node, word));
      const inset = isShortened ? 0 : parseFloat(fontSize) / 8;
      let scrolls = false;
      for (let frame = element; frame !== document.body; frame = frame.parentElement) {
        const { overflowY, display } = getComputedStyle(frame);
        const box = frame.getBoundingClientRect();
        scrolls ||= overflowY === "auto" || overflowY === "scroll";
        if (display === "contents" || box.height === 0) continue;
        const leaves = ({ left, right, top, bottom }) =>
          Math.max(box.left - left, right - box.right) > SLACK ||
          (!scrolls && Math.max(box.top - top, bottom - box.bottom) > SLACK + inset);
        if (rects.some(leaves)) return "leaves its frame";
      }
      return null;
    }

    const front = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
    // A map is meant to be cut at its edges, and its pins' names are previews.
    const isInFront = (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest("textarea, .pin, [aria-hidden=true]:has([role=main]), body > [aria-live]");
    const faults = [];
    const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
    for (let node; (node = walker.nextNode());) {
      const fault = node.data.trim() && isInFront(node.parentElement) && faultOf(node);
      if (fault) faults.push(`"${node.data.slice(0, PREVIEW_FROM)}" ${fault}`);
    }
    for (const input of front.querySelectorAll<HTMLElement>("[type=date], [type=time]")) {
      const unsqueezed = input.cloneNode() as HTMLElement;
      Object.assign(unsqueezed.style, { position: "absolute", width: "auto" });
      input.after(unsqueezed);
      // A browser's own width for these has about an em to spare.
      const needed = unsqueezed.offsetWidth - parseFloat(getComputedStyle(input).fontSize);
      unsqueezed.remove();
      if (isInFront(input) && input.offsetWidth < needed)
        faults.push(`"${input.ariaLabel}" is too narrow`);
    }
    return faults;
  });
}
