import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PurchaseFailure } from '@/services/billing';
import type { NoticePermission } from '@/services/notifier';
import type { StandInSwitch } from '@/test/msw/switches';
import { PRO_PRODUCT_IDS } from '@/types/api';
import type { Contact } from '@/types/customer';
import type { DueNotice } from '@/types/notice';
import type { StorePlan } from '@/types/plan';
import type { TestPurchase } from '../receipts';

const LOG_LENGTH = 20;
const note = 'Test purchase, no charge';

interface DevState {
	backend: 'real' | 'stand-in';
	standInSwitch: StandInSwitch;
	/** The latest uploads, oldest first. A body is the text as sent, or the type and size of a recording. */
	requests: { path: string; body: string }[];

	plans: StorePlan[];
	subscription: TestPurchase | null;
	trialEligible: boolean;
	nextPurchase: 'succeeds' | PurchaseFailure;
	storeDown: boolean;

	/** These four stand in for the phone, so only a browser uses them. */
	notices: DueNotice[];
	/** Asking turns `undetermined` into `granted`. */
	noticePermission: NoticePermission;
	/** Oldest first. */
	sharedTexts: string[];
	nextContact: Contact | 'cancelled' | 'denied';

	/** The account name of the dev cloud folder. Null means signed out. */
	cloudAccount: string | null;
}

const DEFAULTS: DevState = {
	backend: 'real',
	standInSwitch: 'normal',
	requests: [],
	plans: [
		{ id: PRO_PRODUCT_IDS.month, period: 'month', title: 'Pro Monthly', price: '$14.99', trial: null, note },
		{
			id: PRO_PRODUCT_IDS.year,
			period: 'year',
			title: 'Pro Yearly',
			price: '$99.99',
			trial: { count: 7, unit: 'day' },
			note,
		},
	],
	subscription: null,
	trialEligible: true,
	nextPurchase: 'succeeds',
	storeDown: false,
	notices: [],
	noticePermission: 'undetermined',
	sharedTexts: [],
	cloudAccount: null,
	nextContact: {
		name: 'Rosa Delgado',
		phone: '(503) 555-0142',
		email: 'rosa@example.com',
		address: '27 Juniper Lane, Portland, OR 97205',
	},
};

/** The switches and records of the stand-ins. Change them with `useDevStore.setState`. */
export const useDevStore = create<DevState>()(
	persist(() => DEFAULTS, { name: 'sayso.dev', storage: createJSONStorage(() => AsyncStorage) }),
);

export const addToLog = <Log extends 'requests' | 'sharedTexts'>(log: Log, entry: DevState[Log][number]): void => {
	useDevStore.setState((state) => ({ [log]: [...state[log], entry].slice(-LOG_LENGTH) }));
};
