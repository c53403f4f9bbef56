import type { Database, Sql, Transaction } from "../db/database";
import type { CoupleRow } from "../db/schema";
import { statement } from "../db/statement";
import type { Member } from "../http/auth";
import { notPaired } from "../http/refusal";
import {
  findRecord,
  insertRecord,
  updateRecord,
  withDefaults,
  type NewRecord,
  type StoredRecord,
} from "./records";

type ById = { id: string };
const coupleById = (sql: Sql, { id }: ById) =>
  sql.selectFrom("couples").selectAll().where("id", "=", id);

/** SQLite has no row locks and needs none: it runs one writer at a time. */
const lockCouple = {
  sqlite: statement(coupleById),
  postgres: statement((sql, params: ById) => coupleById(sql, params).forUpdate()),
};
type Mark = ById & { seq: number; stamp: string };
const advanceCouple = statement((sql, { id, seq, stamp }: Mark) =>
  sql.updateTable("couples").set({ seq, stamp }).where("id", "=", id),
);
const insertMark = statement((sql, { id, seq, stamp }: Mark) =>
  sql.insertInto("journal_marks").values({ couple_id: id, seq, stamp }),
);

/**
 * One couple's records, locked for writing. Sequence numbers are given out under the lock, so they
 * become visible in order and no cursor can step over one.
 */
export class Journal {
  readonly coupleId: string;
  readonly memberIds: readonly [string, string];
  readonly isActive: boolean;
  private seq: number;
  private readonly usersToHint = new Set<string>();

  private constructor(
    readonly tx: Transaction,
    couple: CoupleRow,
  ) {
    this.coupleId = couple.id;
    this.memberIds = [couple.member_a, couple.member_b];
    this.isActive = couple.purge_at === null;
    this.seq = couple.seq;
  }

  /** Runs `work` on a couple's journal, active or not, within a wider transaction. */
  static async edit<T>(
    tx: Transaction,
    coupleId: string,
    work: (journal: Journal) => Promise<T>,
  ): Promise<T> {
    const [couple] = await lockCouple[tx.dialect](tx.sql, { id: coupleId });
    if (!couple) throw notPaired();
    const journal = new Journal(tx, couple);
    const value = await work(journal);
    if (journal.seq !== couple.seq) await journal.publish(couple);
    return value;
  }

  partnerOf(userId: string): string {
    return this.memberIds[this.memberIds[0] === userId ? 1 : 0];
  }

  /** Finds any couple's record, deleted or not. Check it with `isVisibleTo` before use. */
  find(id: string): Promise<StoredRecord | null> {
    return findRecord(this.tx.sql, id);
  }

  /** Adds a record under the next sequence number. With `seq: null` it is never pulled. */
  async add(record: NewRecord): Promise<StoredRecord> {
    const stored = withDefaults(record);
    stored.coupleId = this.coupleId;
    if (record.seq !== null) stored.seq = this.nextSeq(stored);
    await insertRecord(this.tx.sql, stored);
    return stored;
  }

  /** Stores a changed record under the next sequence number, so that it is pulled again. */
  async save(record: StoredRecord): Promise<StoredRecord> {
    const stored = { ...record, coupleId: this.coupleId, seq: this.nextSeq(record) };
    await updateRecord(this.tx.sql, stored);
    return stored;
  }

  private nextSeq({ audienceId }: StoredRecord): number {
    for (const userId of audienceId ? [audienceId] : this.memberIds) this.usersToHint.add(userId);
    return ++this.seq;
  }

  private async publish(before: CoupleRow): Promise<void> {
    const { sql, stamp } = this.tx;
    await advanceCouple(sql, { id: before.id, seq: this.seq, stamp });
    if (stamp !== before.stamp)
      await insertMark(sql, { id: before.id, seq: before.seq + 1, stamp });
    for (const userId of this.usersToHint) this.tx.signals.push({ kind: "changed", userId });
  }
}

/**
 * A member's write transaction, for records and never for sessions or accounts. It is refused if
 * the couple has parted since the request began.
 */
export function writeJournal<T>(
  db: Database,
  member: Pick<Member, "coupleId">,
  work: (journal: Journal) => Promise<T>,
): Promise<T> {
  return db.write((tx) =>
    Journal.edit(tx, member.coupleId, (journal) => {
      if (!journal.isActive) throw notPaired();
      tx.keepsAccounts = true;
      return work(journal);
    }),
  );
}
