import type { JournalRecord } from "@date-record/core/records/types";

// An edit rewrites at most two pages. At three bytes a character that is well under Android's
// row limit, and ten years still load in a few hundred reads.
const PAGE_CHARS = 10_000;

interface Page {
  records: Map<string, JournalRecord>;
  chars: number;
}

const charsOf = (record: JournalRecord | undefined): number =>
  record ? JSON.stringify(record).length + 1 : 0;

/** Remembers which stored page holds each record, so that a change rewrites only its own. */
export class CachePages {
  private readonly pages: Page[] = [];
  private readonly pageOf = new Map<string, number>();
  private readonly unsaved = new Set<number>();

  get count(): number {
    return this.pages.length;
  }

  /** Takes in the next stored page, and gives its records. */
  restore(json: string): JournalRecord[] {
    const records: JournalRecord[] = JSON.parse(json);
    const page: Page = { records: new Map(), chars: json.length };
    for (const record of records) {
      // An interrupted move leaves a record on two pages; the later one is the newer.
      this.remove(record.id);
      page.records.set(record.id, record);
      this.pageOf.set(record.id, this.pages.length);
    }
    this.pages.push(page);
    return records;
  }

  /** Only the changed record ever moves: if that write is cut short, the next pull brings it again. */
  put(record: JournalRecord): void {
    const chars = charsOf(record);
    const home = this.pageOf.get(record.id);
    this.remove(record.id);
    const fits = (index: number | undefined): boolean => {
      const page = index === undefined ? undefined : this.pages[index];
      return page !== undefined && (page.records.size === 0 || page.chars + chars <= PAGE_CHARS);
    };
    const index =
      [home, this.pages.length - 1].find(fits) ??
      this.pages.push({ records: new Map(), chars: 0 }) - 1;
    const page = this.pages[index]!;
    page.records.set(record.id, record);
    page.chars += chars;
    this.pageOf.set(record.id, index);
    this.unsaved.add(index);
  }

  remove(id: string): void {
    const index = this.pageOf.get(id);
    if (index === undefined) return;
    const page = this.pages[index]!;
    page.chars -= charsOf(page.records.get(id));
    page.records.delete(id);
    this.pageOf.delete(id);
    this.unsaved.add(index);
  }

  unsavedPages(): [index: number, json: string][] {
    return [...this.unsaved].map((index) => [
      index,
      JSON.stringify([...this.pages[index]!.records.values()]),
    ]);
  }

  markSaved(): void {
    this.unsaved.clear();
  }
}
