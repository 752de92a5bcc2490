import { router } from 'expo-router';
import { goBack, type IconName } from '@/components/ui';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { DocumentType } from '@/types/document';
import type { RefusalReason } from '@/types/refusal';
import { refusalOf, type DocumentAction } from '@/utils/documents/status';
import type { EditorSectionProps } from './sheetTypes';

interface ActionDefinition {
	label: string;
	icon: IconName;
	/** The document rule that gates the action. Without one, the action is always available. */
	rule?: DocumentAction;
	/** Restricts the action to one document type. */
	type?: DocumentType;
	destructive?: boolean;
	onPress(): unknown;
}

interface EditorAction extends ActionDefinition {
	/** Why the action is disabled, or `null` if it is enabled. */
	refusal: RefusalReason | null;
}

/** Returns the actions that apply to the document's type and status, in menu order. */
export const useEditorActions = ({ document, onOpenSheet }: EditorSectionProps): EditorAction[] => {
	const changes = useDocumentChanges(document.id);
	const { ask, askToDelete } = usePrompts();

	// Drafted lines are approved before navigating, so the approval prompt never appears in the customer's hands.
	const openAfterApproval = async (rule: DocumentAction, route: 'sign' | 'reminder'): Promise<void> => {
		if (await changes.clearFor(rule)) router.navigate(`/document/${document.id}/${route}`);
	};

	const confirmAndMarkUnpaid = async (): Promise<void> => {
		const message = 'The last payment on it is removed.';
		if (await ask({ title: `Mark ${document.number} unpaid?`, message, yes: 'Mark unpaid', destructive: true }))
			await changes.markUnpaid();
	};

	const confirmAndVoid = async (): Promise<void> => {
		const message =
			'It keeps its number, and leaves your totals and notifications. Money already received still counts as collected.';
		if (await ask({ title: `Void ${document.number}?`, message, yes: 'Void', destructive: true }))
			await changes.setVoided(true);
	};

	const confirmAndDelete = async (): Promise<void> => {
		const losesPayments = !document.invoice && document.payments.some(({ documentId }) => documentId === document.id);
		const message = losesPayments
			? 'The payments recorded on it are deleted too. This cannot be undone.'
			: 'This cannot be undone.';
		if (!(await askToDelete(document.number, message))) return;
		if (await changes.remove()) goBack();
	};

	const definitions: ActionDefinition[] = [
		{
			rule: 'export',
			label: 'Export PDF',
			icon: 'share-outline',
			onPress: () => router.navigate(`/document/${document.id}/preview`),
		},
		{ rule: 'sign', label: 'Get signature', icon: 'create-outline', onPress: () => openAfterApproval('sign', 'sign') },
		{ rule: 'send', label: 'Mark Sent', icon: 'paper-plane-outline', onPress: () => changes.step('send') },
		{ rule: 'accept', label: 'Mark Accepted', icon: 'checkmark-circle-outline', onPress: () => changes.step('accept') },
		{ rule: 'decline', label: 'Mark Declined', icon: 'close-circle-outline', onPress: () => changes.step('decline') },
		{ rule: 'convert', label: 'Convert to Invoice', icon: 'receipt-outline', onPress: changes.convert },
		{ rule: 'revert', label: 'Revert to Draft', icon: 'arrow-undo-outline', onPress: () => changes.step('revert') },
		{
			rule: 'pay',
			label: 'Mark Paid',
			icon: 'checkmark-circle-outline',
			onPress: () => onOpenSheet({ name: 'payment', mode: 'balance' }),
		},
		{
			rule: 'pay',
			label: 'Record payment',
			icon: 'cash-outline',
			onPress: () => onOpenSheet({ name: 'payment', mode: 'partial' }),
		},
		{
			rule: 'remind',
			label: 'Reminder',
			icon: 'chatbubble-outline',
			onPress: () => openAfterApproval('remind', 'reminder'),
		},
		{ rule: 'unpay', label: 'Mark unpaid', icon: 'arrow-undo-outline', onPress: confirmAndMarkUnpaid },
		{ rule: 'unvoid', label: 'Undo void', icon: 'arrow-undo-outline', onPress: () => changes.setVoided(false) },
		{ label: 'Duplicate', icon: 'copy-outline', onPress: changes.duplicate },
		{
			rule: 'edit',
			type: 'invoice',
			label: 'Set due date',
			icon: 'calendar-outline',
			onPress: () => onOpenSheet({ name: 'details' }),
		},
		{
			rule: 'edit',
			type: 'estimate',
			label: 'Ask for a deposit',
			icon: 'wallet-outline',
			onPress: () => onOpenSheet({ name: 'deposit' }),
		},
		{
			rule: 'deposit',
			label: 'Record deposit',
			icon: 'cash-outline',
			onPress: () => onOpenSheet({ name: 'payment', mode: 'deposit' }),
		},
		{
			rule: 'edit',
			label: 'Notes, terms and job address',
			icon: 'document-text-outline',
			onPress: () => onOpenSheet({ name: 'notes' }),
		},
		{
			rule: 'edit',
			label: 'Add credit',
			icon: 'remove-circle-outline',
			onPress: () => onOpenSheet({ name: 'credit' }),
		},
		{ rule: 'void', label: 'Void invoice', icon: 'ban-outline', onPress: confirmAndVoid },
		{ label: 'Delete', icon: 'trash-outline', destructive: true, onPress: confirmAndDelete },
	];

	return definitions
		.filter(({ type }) => !type || type === document.type)
		.map((definition) => ({ ...definition, refusal: definition.rule ? refusalOf(document, definition.rule) : null }))
		.filter(({ refusal }) => refusal !== 'wrong_status' && refusal !== 'read_only');
};
