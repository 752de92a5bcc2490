import { z } from 'zod';
import { idSchema, instantSchema } from './basics';

/** What a document keeps of its customer. A detail that is not known is empty. */
export const contactSchema = z.object({ name: z.string(), phone: z.string(), email: z.string(), address: z.string() });
export type Contact = z.infer<typeof contactSchema>;

export const NO_CONTACT: Contact = { name: '', phone: '', email: '', address: '' };

export const savedCustomerSchema = contactSchema.extend({ id: idSchema, createdAt: instantSchema });
export type Customer = z.infer<typeof savedCustomerSchema>;

/** A saved customer, or with no ID a new one that is saved along with the document. */
export interface CustomerChoice extends Contact {
	id: string | null;
}
