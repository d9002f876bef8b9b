import type { CompiledQuery, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { createDatabase, type Database } from './connection';

const MAX_PREPARED_STATEMENTS = 400;
const MAX_PREPARED_PARAMETERS = 40;

const statementNames = new Map<string, string>();

/** Names the first short statements that a process runs, which bounds what each connection prepares. */
function getStatementName(text: string, parameterCount: number): string | undefined {
  if (
    !statementNames.has(text) &&
    statementNames.size < MAX_PREPARED_STATEMENTS &&
    parameterCount <= MAX_PREPARED_PARAMETERS
  ) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Sends the statements of one transaction over a pipelined connection. */
export class TransactionConnection {
  readonly db: Database;
  private isOpen = true;
  private pipelinedError: unknown;

  constructor(
    private readonly client: pg.PoolClient,
    private readonly preparesStatements: boolean,
  ) {
    const connection = {
      query: this.runQuery.bind(this),
      release: () => {},
    } as unknown as PostgresPoolClient;
    this.db = createDatabase({ connect: async () => connection, end: async () => {} });
  }

  sendStatement({ sql, parameters }: CompiledQuery): void {
    this.runQuery(sql, parameters).catch((error: unknown) => {
      this.pipelinedError ??= error;
    });
  }

  /** Throws the error of a failed `sendStatement`, after which PostgreSQL treats a commit as a rollback. */
  async endTransaction(command: 'commit' | 'rollback'): Promise<void> {
    this.isOpen = false;
    await this.client.query(command);
    if (this.pipelinedError) throw this.pipelinedError;
  }

  private runQuery(text: string, values: readonly unknown[]): Promise<pg.QueryResult> {
    // After the transaction, a statement would run outside row-level security.
    if (!this.isOpen) throw new Error('the transaction has ended');
    const name = this.preparesStatements ? getStatementName(text, values.length) : undefined;
    return this.client.query({ text, values: values as unknown[], name });
  }
}
