import { sql, SqliteAdapter, type Kysely } from "kysely";

/** Plain SQL that both databases accept. `byKey` ends a table that is stored in its key's order. */
const statements = (byKey: string): string[] => [
  `create table accounts (
     id text primary key, provider text not null, login text not null, password_hash text,
     couple_id text, unique (provider, login)) ${byKey}`,
  `create table sessions (
     token_hash text primary key,
     user_id text not null references accounts (id) on delete cascade) ${byKey}`,
  `create index sessions_by_user on sessions (user_id)`,

  `create table couples (
     id text primary key, member_a text not null, member_b text not null,
     seq bigint not null, stamp text, purge_at bigint) ${byKey}`,
  `create index couples_by_member_a on couples (member_a)`,
  `create index couples_by_member_b on couples (member_b)`,
  `create table pair_codes (
     code text primary key,
     inviter_id text not null references accounts (id) on delete cascade,
     start_date text, expires_at bigint not null,
     joiner_id text references accounts (id) on delete cascade, couple_id text)`,
  `create index pair_codes_by_inviter on pair_codes (inviter_id)`,

  `create table records (
     id text primary key, type text not null, couple_id text, seq bigint,
     author_id text, audience_id text, parent_id text, alias_of text, deleted integer not null,
     merge_key text, source_ref text, fields text not null, clocks text not null)`,
  `create index records_in_sequence on records (couple_id, seq)`,
  `create index records_by_parent on records (parent_id) where parent_id is not null`,
  `create index records_by_merge_key on records (couple_id, merge_key) where merge_key is not null`,
  `create index records_by_source on records (couple_id, source_ref) where source_ref is not null`,
  `create index places_by_couple on records (couple_id, deleted) where type = 'place'`,
  `create table journal_marks (
     couple_id text not null, seq bigint not null, stamp text not null,
     primary key (couple_id, seq)) ${byKey}`,
  `create table change_results (
     couple_id text not null, user_id text not null, change_id text not null, result text not null,
     primary key (couple_id, user_id, change_id))`,

  `create table photo_files (id text primary key, couple_id text not null, bytes bigint not null)`,
  `create index photo_files_by_couple on photo_files (couple_id, bytes)`,
  `create table pending_erasures (id text primary key, couple_id text not null, photo_id text)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  const byKey = db.getExecutor().adapter instanceof SqliteAdapter ? "without rowid" : "";
  for (const statement of statements(byKey)) await sql.raw(statement).execute(db);
}
