import { randomUUID } from 'node:crypto';
import { dequal } from 'dequal';
import { LIMITS } from '@/constants/limits';
import type { Path } from '@/domain/documentPaths';
import { RefusalError } from '@/domain/refusal';
import {
  findByValues,
  type Database,
  type DocumentReader,
  type StoredDocument,
} from './database';

type MatchFilter<Data> = {
  field: keyof Data & string;
  operator: '==' | 'array-contains';
  value: string | number;
};

export function measureDocumentBytes(data: object): number {
  return Buffer.byteLength(JSON.stringify(data));
}

function getQueryKey<Data>(
  collectionPath: Path<Data>,
  { field, operator, value }: MatchFilter<Data>,
): string {
  return JSON.stringify([collectionPath, field, operator, value]);
}

function matchesFilter<Data>(
  data: Data,
  { field, operator, value }: MatchFilter<Data>,
): boolean {
  const fieldValue = data[field];
  return operator === '=='
    ? fieldValue === value
    : Array.isArray(fieldValue) && fieldValue.includes(value);
}

/**
 * Loads documents on demand and stages writes in memory. Reads see staged
 * writes, which a Firestore transaction alone does not allow.
 */
export class UnitOfWork {
  readonly id = randomUUID();
  private readonly loaded = new Map<string, unknown>();
  /** Queries whose stored matches are all in `loaded`. */
  private readonly completedQueries = new Set<string>();
  private staged = new Map<string, object | null>();

  constructor(private readonly reader: DocumentReader) {}

  /** Fetches the documents that are not in memory yet, in one round trip. */
  async preload(paths: string[]): Promise<void> {
    const missingPaths = [...new Set(paths)].filter(
      (path) => !this.loaded.has(path) && !this.staged.has(path),
    );
    const documents = await this.reader.getDocuments(missingPaths);
    missingPaths.forEach((path, index) =>
      this.loaded.set(path, documents[index]),
    );
  }

  async get<Data>(path: Path<Data>): Promise<Data | null> {
    await this.preload([path]);
    return this.getFromMemory(path);
  }

  /** Runs at once the queries that `findAll` would run for `field == value`, for each of `values`. */
  async preloadMatches<Data>(
    collectionPath: Path<Data>,
    field: keyof Data & string,
    values: string[],
  ): Promise<void> {
    this.addLoaded(
      await findByValues(this.reader, collectionPath, field, values),
    );
    for (const value of values)
      this.completedQueries.add(
        getQueryKey(collectionPath, { field, operator: '==', value }),
      );
  }

  async findAll<Data>(
    collectionPath: Path<Data>,
    filter: MatchFilter<Data>,
  ): Promise<Data[]> {
    const queryKey = getQueryKey(collectionPath, filter);
    if (!this.completedQueries.has(queryKey)) {
      this.addLoaded(await this.reader.findDocuments(collectionPath, filter));
      this.completedQueries.add(queryKey);
    }
    return this.findInMemory(collectionPath, filter);
  }

  /** For a filter that at most one document matches. Skips the query if that one is in memory. */
  async findOne<Data>(
    collectionPath: Path<Data>,
    filter: MatchFilter<Data>,
  ): Promise<Data | null> {
    return (
      this.findInMemory(collectionPath, filter)[0] ??
      (await this.findAll(collectionPath, filter))[0] ??
      null
    );
  }

  set<Data extends object>(path: Path<Data>, data: NoInfer<Data>): void {
    if (measureDocumentBytes(data) > LIMITS.documentBytes)
      throw new RefusalError('tooLarge');
    this.staged.set(path, data);
  }

  delete(path: string): void {
    this.staged.set(path, null);
  }

  /** Runs `work`, and discards what it staged if it throws. */
  async runAtomically<Result>(work: () => Promise<Result>): Promise<Result> {
    const savepoint = new Map(this.staged);
    try {
      return await work();
    } catch (error) {
      this.staged = savepoint;
      throw error;
    }
  }

  /** Returns the staged writes that change a document. */
  getWrites(): Map<string, object | null> {
    return new Map(
      [...this.staged].filter(
        ([path, data]) => !dequal(data, this.loaded.get(path)),
      ),
    );
  }

  private addLoaded<Data>(documents: StoredDocument<Data>[]): void {
    for (const { path, data } of documents) {
      if (!this.loaded.has(path)) this.loaded.set(path, data);
    }
  }

  private getFromMemory<Data>(path: Path<Data>): Data | null {
    return (
      this.staged.has(path) ? this.staged.get(path) : this.loaded.get(path)
    ) as Data | null;
  }

  private findInMemory<Data>(
    collectionPath: Path<Data>,
    filter: MatchFilter<Data>,
  ): Data[] {
    return [...new Set([...this.loaded.keys(), ...this.staged.keys()])]
      .filter((path) => path.startsWith(`${collectionPath}/`))
      .map((path) => this.getFromMemory<Data>(path))
      .filter(
        (data): data is Data => data !== null && matchesFilter(data, filter),
      );
  }
}

export function runUnitOfWork(
  database: Database,
  work: (unit: UnitOfWork) => Promise<void> | void,
): Promise<void> {
  return database.runTransaction(async (reader) => {
    const unit = new UnitOfWork(reader);
    await work(unit);
    return unit.getWrites();
  });
}
