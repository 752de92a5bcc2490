export { readNumbers } from '@/utils/text/numbers';
export { likelyItems, nearestItems } from './ranking';
export { draftFromText } from './draft';
export { checkDraft } from './guard';
export { getJobReading } from './reading';
