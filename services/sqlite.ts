export type SqlValue = string | number | null;

/** One open SQLite database. */
export interface SqlConnection {
	/** Runs any number of statements, with no parameters. */
	exec(sql: string): Promise<void>;
	/** Runs one statement and gives its rows, each as a list of column values. */
	query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}
