import bundled from '@/drizzle/migrations';

/** The SQL of each migration, oldest first. */
export const MIGRATIONS: string[] = Object.values(bundled.migrations);
