import type { ScreenState } from './screenState';

export const JOURNAL_STATES: ScreenState[] = [];
