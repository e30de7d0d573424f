import { randomUUID } from 'node:crypto';
import type { Backend } from '@/functions/backend';
import { getDocument } from '@/functions/store/database';
import { serverPaths, type Job } from '@/functions/store/serverDocuments';
import { runUnitOfWork } from '@/functions/store/unitOfWork';
import { moveAccount } from './moveAccount';
import { purgeAccount } from './purgeAccount';
import { purgeEvent } from './purgeEvent';
import { pushToMembers, pushToParties } from './pushNotices';
import { reconcileParties } from './reconcileParties';
import { remindParties } from './remindParties';

/** Does one idempotent page of a job. Returns the job that remains, or `null` when it is complete. */
async function runJobStep(backend: Backend, job: Job): Promise<Job | null> {
  switch (job.kind) {
    case 'pushToMembers':
      return pushToMembers(backend, job);
    case 'pushToParties':
      return pushToParties(backend, job);
    case 'reconcileParties':
      return reconcileParties(backend, job);
    case 'remindParties':
      return remindParties(backend, job);
    case 'purgeEvent':
      return purgeEvent(backend, job);
    case 'purgeAccount':
      return purgeAccount(backend, job);
    case 'moveAccount':
      return moveAccount(backend, job);
    case 'removeFile':
      await backend.fileStore?.remove(job.key);
      return null;
  }
}

/** Runs a stored job to completion, saving its progress after each page. Safe to run again or concurrently. */
export async function runJob(backend: Backend, jobId: string): Promise<void> {
  const path = serverPaths.job(jobId);
  let job = await getDocument(backend.database, path);
  while (job) {
    const remainingJob = await runJobStep(backend, job);
    await runUnitOfWork(backend.database, async (unit) => {
      if (!remainingJob) unit.delete(path);
      else if (await unit.get(path)) unit.set(path, remainingJob);
    });
    job = remainingJob;
  }
}

/** Runs `job` before the response. If this process stops, the job's trigger completes it. */
export async function commitAndRunJob(
  backend: Backend,
  job: Job,
): Promise<void> {
  const jobId = randomUUID();
  await runUnitOfWork(backend.database, (unit) =>
    unit.set(serverPaths.job(jobId), job),
  );
  await runJob(backend, jobId);
}
