import type { Path } from '@/domain/documentPaths';

/** A `>` filter also orders the result by `field`, ascending. */
export type Filter<Data> = {
  field: keyof Data & string;
  limit?: number;
} & (
  | { operator: '==' | '>' | 'array-contains'; value: string | number }
  | { operator: 'in'; value: string[] }
);

/** Firestore's limit on the values of an `in` filter. */
const MAX_FILTER_VALUES = 30;

export type StoredDocument<Data> = { path: Path<Data>; data: Data };

export interface DocumentReader {
  /** Returns one entry for each path; `null` for a missing document. */
  getDocuments<Data>(paths: Path<Data>[]): Promise<(Data | null)[]>;
  findDocuments<Data>(
    collectionPath: Path<Data>,
    filter: Filter<Data>,
  ): Promise<StoredDocument<Data>[]>;
}

/** New document contents by path; `null` deletes the document. */
export type Writes = ReadonlyMap<string, object | null>;

/** The use cases' view of Firestore. Its own reads take no locks. */
export interface Database extends DocumentReader {
  /** Commits the writes that `work` returns. `work` runs again after a conflict. */
  runTransaction(
    work: (reader: DocumentReader) => Promise<Writes>,
  ): Promise<void>;
  /** Deletes a document with all its subcollections. */
  deleteTree(path: string): Promise<void>;
}

export async function getDocument<Data>(
  reader: DocumentReader,
  path: Path<Data>,
): Promise<Data | null> {
  const [data] = await reader.getDocuments([path]);
  return data ?? null;
}

/** Finds the documents whose `field` is any of `values`, with concurrent queries. */
export async function findByValues<Data>(
  reader: DocumentReader,
  collectionPath: Path<Data>,
  field: keyof Data & string,
  values: string[],
): Promise<StoredDocument<Data>[]> {
  const remainingValues = [...new Set(values)];
  const queries = [];
  while (remainingValues.length > 0) {
    const value = remainingValues.splice(0, MAX_FILTER_VALUES);
    queries.push(
      reader.findDocuments(collectionPath, { field, operator: 'in', value }),
    );
  }
  return (await Promise.all(queries)).flat();
}
