export { readCustomerList } from './customerList';
export { customersCsv, invoicesCsv, paymentsCsv, priceBookCsv } from './exports';
export { planCustomerImport, planPriceImport, type ImportPlan } from './plan';
export { readPriceList } from './priceList';
export type { ImportProblem } from './reading';
