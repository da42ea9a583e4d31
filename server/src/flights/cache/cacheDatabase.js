/** Access to the cache tables. Reports are served without them while PostgreSQL is unavailable. */
export function createCacheDatabase({ pool, logger }) {
  let isClosed = false;

  /** Returns the result rows, or null if the query failed. */
  async function runQuery(text, values) {
    // A fetch that outlived its report can finish after the pool has ended.
    if (isClosed) return null;
    try {
      const { rows } = await pool.query(text, values);
      return rows;
    } catch (error) {
      logger.warn(`Flight cache query failed: ${error.message}`);
      return null;
    }
  }

  function close() {
    isClosed = true;
  }

  return { runQuery, close };
}
