import { bigint, index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

// Every text column holds a keyed hash.

export const counters = pgTable(
	'counters',
	{
		key: text('key').primaryKey(),
		used: integer('used').notNull().default(0),
		/** When each use that is being worked on runs out. They share the row so that one row lock guards the limit. */
		leases: timestamp('leases', { withTimezone: true }).array().notNull().default([]),
		/** Null for a lifetime count. */
		expiresAt: timestamp('expires_at', { withTimezone: true, mode: 'string' }),
	},
	(table) => [index('counters_expires_at').on(table.expiresAt)],
);

export const receipts = pgTable('receipts', {
	key: text('key').primaryKey(),
	subscription: text('subscription').notNull(),
	expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
	checkedAt: timestamp('checked_at', { withTimezone: true }).notNull(),
});

/** The columns and their order are rate-limiter-flexible's. */
export const rateLimits = pgTable('rate_limits', {
	key: text('key').primaryKey(),
	points: integer('points').notNull().default(0),
	expire: bigint('expire', { mode: 'number' }),
});
