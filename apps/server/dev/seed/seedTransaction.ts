import {
  CompiledQuery,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
} from 'kysely';
import { DATABASE_PLUGINS, type Database, type Transaction } from '../../src/database/connection';
import type { Dependencies } from '../../src/dependencies';
import { lockCatalog } from '../../src/features/catalog/importer/importCatalog';
import { createAdjustableClock, type AdjustableClock } from '../adjustableClock';

export type SeedDependencies = Dependencies<
  'database' | 'pool' | 'clock' | 'config' | 'logger' | 'paymentProvider' | 'fileStorage'
>;

export interface SeedContext extends SeedDependencies {
  /** The seed's own clock, which it moves to the time of each action. */
  clock: AdjustableClock;
  /** The time on the server's clock. */
  currentTime: Date;
}

/** Runs every query in outerTransaction, and each of its own transactions as a savepoint. */
class SavepointDriver extends DummyDriver {
  private readonly outerTransaction: Transaction;

  constructor(outerTransaction: Transaction) {
    super();
    this.outerTransaction = outerTransaction.withoutPlugins();
  }

  override acquireConnection(): Promise<DatabaseConnection> {
    return Promise.resolve({
      executeQuery: <Row>(query: CompiledQuery) => this.outerTransaction.executeQuery<Row>(query),
      streamQuery() {
        throw new Error('SavepointDriver does not support streamQuery');
      },
    });
  }

  override async beginTransaction(): Promise<void> {
    await this.outerTransaction.executeQuery(CompiledQuery.raw('SAVEPOINT use_case'));
  }

  override async commitTransaction(): Promise<void> {
    await this.outerTransaction.executeQuery(CompiledQuery.raw('RELEASE use_case'));
  }

  override async rollbackTransaction(): Promise<void> {
    await this.outerTransaction.executeQuery(CompiledQuery.raw('ROLLBACK TO use_case'));
  }
}

function createNestedDatabase(transaction: Transaction): Database {
  return new Kysely({
    dialect: {
      createDriver: () => new SavepointDriver(transaction),
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (database) => new PostgresIntrospector(database),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
    plugins: DATABASE_PLUGINS,
  });
}

/**
 * Commits all the use cases that operation calls, or none. The catalog lock makes a concurrent
 * process wait, and no worker sees a job before the commit.
 */
export function runSeedTransaction<Result>(
  dependencies: SeedDependencies,
  operation: (context: SeedContext) => Promise<Result>,
): Promise<Result> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockCatalog(transaction);
    const result = await operation({
      ...dependencies,
      database: createNestedDatabase(transaction),
      clock: createAdjustableClock(),
      currentTime: dependencies.clock.getCurrentTime(),
    });
    // Discards the mail and push jobs of this transaction, whose start time is now().
    await transaction.executeQuery(
      CompiledQuery.raw(`SELECT FROM graphile_worker.complete_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs WHERE created_at = now()))`),
    );
    return result;
  });
}
