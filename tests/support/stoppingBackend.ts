/** Returns a backend that fails as a killed process does: right after its `commitCount`th commit, and from then on. */
export function createStoppingBackend(backend, commitCount) {
  let remainingCommitCount = commitCount;

  function assertRunning() {
    if (remainingCommitCount <= 0) throw new Error('The instance stopped');
  }

  const countCommits = (commit) => async (argument) => {
    assertRunning();
    await commit(argument);
    remainingCommitCount -= 1;
    assertRunning();
  };

  const { database, accounts } = backend;
  return {
    ...backend,
    database: {
      ...database,
      runTransaction: countCommits(database.runTransaction),
      deleteTree: countCommits(database.deleteTree),
    },
    accounts: { ...accounts, deleteUser: countCommits(accounts.deleteUser) },
  };
}
