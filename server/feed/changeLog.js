import { sql } from 'kysely';

const PRUNE_BATCH = 5000;

/**
 * Drops log rows that every running process has long since read, and notes how far that went, so that a process
 * that did fall behind knows to reload. Their age is by the database's clock, which all processes share.
 */
export async function pruneChangeLog(db, keptSeconds) {
  // Ids at or past xmax can only have come with a restore from another server.
  const { rows } = await sql`
    with horizon as (
      select pg_snapshot_xmin(pg_current_snapshot()) as oldest, pg_snapshot_xmax(pg_current_snapshot()) as next
    ), gone as (
      delete from member_changes where ctid = any (array(
        select change.ctid from member_changes change, horizon
        where (xid < oldest and logged_at < now() - make_interval(secs => ${keptSeconds})) or xid >= next
        limit ${PRUNE_BATCH} for update of change skip locked
      ))
      returning xid
    ), noted as (
      update member_changes_pruned set through = latest
      from horizon, (select max(xid) as latest from gone, horizon where xid < oldest) pruned
      where latest > through or (latest is not null and through >= next)
    )
    select count(*) from gone`.execute(db);
  return rows[0].count === PRUNE_BATCH;
}
