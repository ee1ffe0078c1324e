import type { ScreenState } from './screenState';

export const REVIEW_STATES: ScreenState[] = [];
