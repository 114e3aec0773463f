const FAILING = 'select * from a_table_that_is_missing';

const FAULTS = {
  failingCommits: { pattern: '^commit', sql: FAILING },
  failingReads: { pattern: '^\\s*(select|with)', sql: FAILING },
  newerFormat: { pattern: '^pragma user_version$', sql: 'select 99 as user_version' },
  none: null,
};

/** Lasts across reloads, until it is replaced. */
export function setStorageFault({ page }, name) {
  const fault = JSON.stringify(FAULTS[name]);
  return page.evaluate(json => sessionStorage.setItem('storage-fault', json), fault);
}

/** Gives the bytes of the stored database as text, after overwriting its files if asked to. */
export function databaseFile({ page }, { damage = false } = {}) {
  return page.evaluate(async damage => {
    // The pool keeps each file's name in a header of this size.
    const HEADER = 4096;
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('.opsqlite-opfs-sahpool');
    let content;
    for await (const handle of (await pool.getDirectoryHandle('.opaque')).values()) {
      const [name] = (await (await handle.getFile()).slice(0, HEADER).text()).split('\0');
      if (damage && name.includes('inventory.sqlite')) {
        const writer = await handle.createWritable({ keepExistingData: true });
        await writer.write({ type: 'write', position: HEADER, data: 'damaged '.repeat(20) });
        await writer.close();
      }
      if (name.endsWith('inventory.sqlite')) {
        content = await (await handle.getFile()).slice(HEADER).text();
      }
    }
    return content;
  }, damage);
}
