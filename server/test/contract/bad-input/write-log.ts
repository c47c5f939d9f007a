/** Postpones every job, so that no job's write is attributed to a request. */
export async function postponeJobs({ pool }) {
  await pool.query(`
    create function postpone_job() returns trigger language plpgsql as $$
    begin
      new.run_at := now() + interval '1 year';
      return new;
    end $$;

    create trigger postpone_job before insert or update on graphile_worker._private_jobs
      for each row execute function postpone_job();

    update graphile_worker._private_jobs set run_at = run_at`);
}

/**
 * Adds a trigger to every table, and to the job queue, that logs each row which differs after a
 * statement. A rollback also removes the log entry, so the log holds only committed changes.
 */
export async function installWriteLog({ pool }) {
  await pool.query(`
    create schema contract;
    create unlogged table contract.write_log (table_name text not null);

    create function contract.log_write() returns trigger language plpgsql as $$
    begin
      if old::text is distinct from new::text then
        insert into contract.write_log values (tg_table_name);
      end if;
      return null;
    end $$;

    -- Only scheduled jobs have a key, and no request enqueues those.
    create trigger log_write after insert on graphile_worker._private_jobs
      for each row when (new.key is null) execute function contract.log_write();

    do $$
    declare
      table_name text;
    begin
      for table_name in select tablename from pg_tables where schemaname = 'public' loop
        execute format(
          'create trigger log_write after insert or update or delete on %I
            for each row execute function contract.log_write()',
          table_name
        );
      end loop;
    end $$`);
}

/** Empties the log, and returns the names of the tables that changed since it was last emptied. */
export async function takeChangedTables({ pool }) {
  const { rows } = await pool.query('delete from contract.write_log returning table_name');
  return [...new Set(rows.map((row) => row.table_name))];
}
