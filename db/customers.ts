import { and } from 'drizzle-orm';
import { eq, sql } from 'drizzle-orm/sql';
import { contactSchema, type Contact, type Customer, type CustomerChoice } from '@/types/customer';
import type { DocumentFacts } from '@/types/document';
import { insertRows } from './bulk';
import { customers } from './schema';
import type { Tx } from './transaction';

export const readCustomers = (tx: Tx): Promise<Customer[]> => tx.sql.select().from(customers);

export const readCustomer = async (tx: Tx, id: string): Promise<Customer | null> => {
	const [customer] = await tx.sql.select().from(customers).where(eq(customers.id, id));
	return customer ?? null;
};

/** Gives the new customers' IDs. */
export const addCustomers = async (tx: Tx, contacts: readonly Contact[]): Promise<string[]> => {
	const rows = contacts.map((contact) => ({ ...contact, id: tx.newId(), createdAt: tx.now }));
	await insertRows(tx, customers, rows);
	return rows.map(({ id }) => id);
};

/** Documents keep the details that they were made with. */
export const changeCustomer = async (tx: Tx, id: string, contact: Contact): Promise<void> => {
	await tx.sql.update(customers).set(contactSchema.parse(contact)).where(eq(customers.id, id));
};

export const removeCustomer = async (tx: Tx, id: string): Promise<void> => {
	await tx.sql.delete(customers).where(eq(customers.id, id));
};

/** Without an ID, returns the only saved customer who has the name and every detail that was entered. */
const findSavedCustomer = async (tx: Tx, choice: CustomerChoice): Promise<Customer | null> => {
	if (choice.id) return readCustomer(tx, choice.id);

	const conditions = contactSchema
		.keyof()
		.options.filter((field) => choice[field] !== '')
		.map((field) => sql`${customers[field]} = ${choice[field]} collate nocase`);
	const [match = null, secondMatch] = await tx.sql
		.select()
		.from(customers)
		.where(and(...conditions));
	return secondMatch ? null : match;
};

/** Saves the customer if they are new, and gives what a document keeps of them. */
export const customerFacts = async (
	tx: Tx,
	choice: CustomerChoice | null,
): Promise<Pick<DocumentFacts, 'customerId' | 'customerSnapshot'>> => {
	const name = choice?.name.trim();
	if (!choice || !name) return { customerId: null, customerSnapshot: null };
	const customer = (await findSavedCustomer(tx, { ...choice, name })) ?? { ...choice, name };
	const customerSnapshot = contactSchema.parse(customer);
	const [customerId = null] = customer.id ? [customer.id] : await addCustomers(tx, [customerSnapshot]);
	return { customerId, customerSnapshot };
};
