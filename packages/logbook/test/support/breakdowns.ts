const never = () => new Promise(() => {});

/**
 * From the device's Nth write on, which is a commit or a write to a file, the disk is 'full' or the app is 'killed', which
 * here means that no write ever returns. `struck` resolves at that write.
 */
export function breakAtWrite({ ports: { sql, files } }, nth, how) {
  const [{ query }, { create }] = [sql, files];
  const { promise: struck, resolve } = Promise.withResolvers();
  const breakdown = {
    struck,
    hasStruck: false,
    mend() {
      sql.query = query;
      files.create = create;
    },
  };

  async function write(release = async () => {}) {
    if (--nth > 0) return;
    breakdown.hasStruck = true;
    if (how === 'killed') await release();
    resolve();
    if (how === 'killed') await never();
    throw new Error('database or disk is full');
  }

  sql.query = async (text, params) => {
    if (text === 'COMMIT') await write();
    return query(text, params);
  };
  files.create = async (path) => {
    const draft = await create(path);
    return {
      ...draft,
      write: (bytes) => write(draft.discard).then(() => draft.write(bytes)),
      commit: () => write(draft.discard).then(() => draft.commit()),
    };
  };
  return breakdown;
}
