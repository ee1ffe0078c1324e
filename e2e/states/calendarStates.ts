import type { ScreenState } from './screenState';

export const CALENDAR_STATES: ScreenState[] = [];
