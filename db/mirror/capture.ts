import { sql } from 'drizzle-orm/sql';
import { getTableName } from 'drizzle-orm/table';
import type { SqlConnection } from '@/services/sqlite';
import { TABLE_KEYS, type TableKey } from '@/types/mirror';
import { FIELD_GROUPS, IS_PART, type FieldGroup } from '@/utils/mirror/fields';
import { LIFE_STEP } from '@/utils/mirror/rows';
import { columnNames } from '../jsonRows';
import type { Tx } from '../transaction';
import { TABLES } from './tables';

// Triggers note every change in `mirror_rows`, inside the transaction that makes it. They are temporary, so they
// always match the running app's schema, and no migration has to carry them.

/** Null while capture is paused. */
const NOW = '(select now from mirror_clock)';

const trigger = (table: TableKey, name: string, event: string, body: string, when = 'true'): string =>
	`create temp trigger if not exists mirror_${table}_${name} after ${event} on ${getTableName(TABLES[table])}
	when (${when}) and ${NOW} is not null begin ${body}; end`;

const note = (table: TableKey, changes: string, which = '= old.id'): string =>
	`update mirror_rows set ${changes}, file = null where id ${which} and table_key = '${table}'`;

/** A counter's stamp is its value, so the higher one wins every merge. */
const clockOf = (table: TableKey): string => (table === 'counters' ? 'new.last' : NOW);

const onInsert = (table: TableKey): string =>
	trigger(
		table,
		'insert',
		'insert',
		`insert into mirror_rows (id, table_key, owner, life, since, stamps)
		values (new.id, '${table}', new.${IS_PART[table] ? 'document_id' : 'id'}, 1, ${clockOf(table)}, '{}')
		on conflict do update set owner = excluded.owner, life = life | 1, since = excluded.since, held = null, file = null`,
	);

const onEdit = (table: TableKey, group: FieldGroup): string => {
	const columns = columnNames(TABLES[table], group);
	const stamp = `max(${clockOf(table)}, coalesce(stamps ->> '$.${group[0]}', since) + 1)`;
	const body = note(table, `stamps = json_set(stamps, '$.${group[0]}', ${stamp})`);
	const differs = columns.map((column) => `old.${column} is not new.${column}`).join(' or ');
	return trigger(table, `edit_${group[0]}`, `update of ${columns.join()}`, body, differs);
};

const onDelete = (table: TableKey): string => {
	const byItself = 'exists (select 1 from documents where id = old.document_id)';
	const step =
		table === 'payments' ? `iif(${byItself}, ${LIFE_STEP.takenBack}, ${LIFE_STEP.deleted})` : LIFE_STEP.deleted;
	return trigger(
		table,
		'delete',
		'delete',
		note(table, `life = life + ${step}, since = max(${NOW}, since + 1), stamps = '{}'`),
	);
};

const REUSED = `life = life + ${LIFE_STEP.reused}`;

const onPaymentMoved = trigger(
	'payments',
	'move',
	'update of document_id',
	note('payments', `owner = new.document_id, ${REUSED}`),
	'old.document_id is not new.document_id',
);

const onConvert = trigger(
	'documents',
	'convert',
	'insert',
	note('payments', REUSED, 'in (select id from payments where document_id = new.source_estimate_id)'),
	'new.source_estimate_id is not null',
);

export const startCapture = (connection: SqlConnection): Promise<void> =>
	connection.exec(
		[
			'pragma temp_store = memory',
			'create temp table if not exists mirror_clock as select cast(null as integer) as now',
			...TABLE_KEYS.flatMap((table) => [
				onInsert(table),
				onDelete(table),
				...FIELD_GROUPS[table].map((group) => onEdit(table, group)),
			]),
			onPaymentMoved,
			onConvert,
		].join(';\n'),
	);

/** The first step of every write. */
export const stampChangesAt = async (connection: SqlConnection, now: number): Promise<void> => {
	await connection.query('update mirror_clock set now = ?', [now]);
};

/** For rows that bring their own stamps. */
export const withoutCapture = async (tx: Tx, work: () => Promise<void>): Promise<void> => {
	await tx.sql.run(sql`update mirror_clock set now = null`);
	await work();
	await tx.sql.run(sql`update mirror_clock set now = ${tx.now}`);
};
