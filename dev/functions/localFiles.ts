import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { onRequest, type Request } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '@/constants/backend';
import { documentPaths } from '@/domain/documentPaths';
import { findPdfProblem, PDF_MIME_TYPE } from '@/domain/menu/pdfValidation';
import { isAdministrator } from '@/domain/members/roles';
import type { Backend } from '@/functions/backend';
import { getDocument } from '@/functions/store/database';
import { menuSchema } from '@/schemas/event';

const PROBLEM_STATUSES = { notPdf: 415, tooLarge: 413 };

/** Stores files on disk, one per `FileStore` key, in `rootDirectory`. */
export function createLocalFiles(rootDirectory: string) {
  const getFilePath = (key: string) =>
    path.join(rootDirectory, encodeURIComponent(key));

  return {
    async write(key: string, content: Buffer) {
      await mkdir(rootDirectory, { recursive: true });
      await writeFile(getFilePath(key), content);
    },
    /** Resolves to `null` if `key` does not exist. */
    read: (key: string) => readFile(getFilePath(key)).catch(() => null),
    remove: (key: string) => rm(getFilePath(key), { force: true }),
  };
}

type LocalFiles = ReturnType<typeof createLocalFiles>;

/** Members read; administrators write any file except the published one. */
async function hasAccess(
  backend: Backend,
  request: Request,
  key: string,
): Promise<boolean> {
  const idToken = request.get('Authorization')?.replace('Bearer ', '');
  const userId = idToken && (await backend.accounts.verifyIdToken(idToken));
  if (!userId) return false;

  const eventId = path.posix.dirname(key);
  const event = await getDocument(
    backend.database,
    documentPaths.event(eventId),
  );
  // Only its author knows the random id of an unpublished draft.
  if (!event) return true;

  const member = await getDocument(
    backend.database,
    documentPaths.member(eventId, userId),
  );
  if (!member || member.removed) return false;
  return (
    request.method === 'GET' ||
    (isAdministrator(member) && key !== event.menuPdfKey)
  );
}

/** The HTTP function through which devices sync PDFs: GET, PUT and DELETE on `?key=`. */
export function createLocalFilesFunction(backend: Backend, files: LocalFiles) {
  return onRequest(
    { region: FUNCTIONS_REGION, cors: true },
    async (request, response) => {
      const { data: key } = menuSchema.shape.menuPdfKey.safeParse(
        request.query.key,
      );
      if (!key) {
        response.sendStatus(400);
      } else if (!(await hasAccess(backend, request, key))) {
        response.sendStatus(403);
      } else if (request.method === 'GET') {
        const content = await files.read(key);
        if (content) response.type(PDF_MIME_TYPE).send(content);
        else response.sendStatus(404);
      } else if (request.method === 'PUT') {
        const problem = findPdfProblem(request.rawBody ?? Buffer.alloc(0));
        if (!problem) await files.write(key, request.rawBody);
        response.sendStatus(problem ? PROBLEM_STATUSES[problem] : 204);
      } else if (request.method === 'DELETE') {
        await files.remove(key);
        response.sendStatus(204);
      } else {
        response.sendStatus(405);
      }
    },
  );
}
