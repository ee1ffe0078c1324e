import type { ScreenState } from './screenState';

export const GUIDE_STATES: ScreenState[] = [];
