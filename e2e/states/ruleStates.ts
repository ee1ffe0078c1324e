import type { ScreenState } from './screenState';

export const RULE_STATES: ScreenState[] = [];
