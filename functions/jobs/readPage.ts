import type { Path } from '@/domain/documentPaths';
import type { Backend } from '@/functions/backend';

export const JOB_PAGE_SIZE = 100;

/** Reads the documents whose `idField` follows `cursor`. `nextCursor` is `null` on the last page. */
export async function readPage<
  Field extends string,
  Data extends Record<Field, string>,
>(
  { database }: Backend,
  collectionPath: Path<Data>,
  idField: Field,
  cursor: string,
): Promise<{ documents: Data[]; nextCursor: string | null }> {
  const stored = await database.findDocuments(collectionPath, {
    field: idField,
    operator: '>',
    value: cursor,
    limit: JOB_PAGE_SIZE,
  });
  const documents = stored.map(({ data }) => data);
  return {
    documents,
    nextCursor: documents[JOB_PAGE_SIZE - 1]?.[idField] ?? null,
  };
}
