import type { Action, ActionPool } from '../../common/content';
import type { LiturgicalDay } from '../../common/liturgy';
import type { DayRecord, LifeStage } from '../../common/models';
import { ACTIONS } from '../../content/actions';
import {
  DAYS_PER_WEEK,
  getWeekday,
  toDayNumber,
  Weekday,
} from '../date/localDate';

export interface DailyActionInput {
  day: LiturgicalDay;
  lifeStage: LifeStage;
  /** The active commitments not yet kept for their current period, in a stable order. */
  unkeptCommitmentIds: string[];
  /** The stored record of `day.date`. */
  dayRecord?: DayRecord;
}

export interface DailyAction {
  action: Action;
  /** Set when `action` comes from the commitment pool. */
  commitmentId?: string;
  isDone: boolean;
}

type ActionSelection = Omit<DailyAction, 'isDone'>;

/** Wraps `index` into `items`. It is negative for a date before 1970. */
function getItemModulo<Item>(items: readonly Item[], index: number): Item {
  return items[((index % items.length) + items.length) % items.length];
}

function getPoolForWeekday(
  weekday: number,
  hasUnkeptCommitment: boolean,
): ActionPool {
  switch (weekday) {
    case Weekday.Sunday:
      return 'sunday';
    case Weekday.Friday:
      return 'friday';
    case Weekday.Wednesday:
      return hasUnkeptCommitment ? 'commitment' : 'weekday';
    default:
      return 'weekday';
  }
}

function computeAction({
  day,
  lifeStage,
  unkeptCommitmentIds,
}: DailyActionInput): ActionSelection {
  const listPoolActions = (pool: ActionPool): Action[] =>
    ACTIONS.filter(
      action =>
        action.pool === pool &&
        action.seasons.includes(day.season) &&
        action.stages.includes(lifeStage),
    );
  const dayNumber = toDayNumber(day.date);

  const celebrationActions = listPoolActions('celebration').filter(
    action => action.celebrationId === day.celebration?.id,
  );
  if (celebrationActions.length > 0) {
    return { action: getItemModulo(celebrationActions, dayNumber) };
  }

  const pool = getPoolForWeekday(
    getWeekday(day.date),
    unkeptCommitmentIds.length > 0,
  );
  const actions = listPoolActions(pool);
  if (actions.length === 0) {
    throw new Error(
      `pool "${pool}" has no action for season "${day.season}" and lifeStage "${lifeStage}"`,
    );
  }

  const weekNumber = Math.floor(dayNumber / DAYS_PER_WEEK);
  return {
    action: getItemModulo(actions, pool === 'weekday' ? dayNumber : weekNumber),
    commitmentId:
      pool === 'commitment'
        ? getItemModulo(unkeptCommitmentIds, weekNumber)
        : undefined,
  };
}

function findPinnedAction({
  dayRecord,
  lifeStage,
}: DailyActionInput): ActionSelection | undefined {
  if (!dayRecord) {
    return undefined;
  }
  const action = ACTIONS.find(({ id }) => id === dayRecord.actionId);
  return action && (dayRecord.actionDone || action.stages.includes(lifeStage))
    ? { action, commitmentId: dayRecord.commitmentId }
    : undefined;
}

/**
 * Returns the action that `dayRecord` pins. Selects one for `day` when there is no record,
 * when `dayRecord.actionId` is unknown, or when `lifeStage` hides a pinned action that is not done.
 */
export function getDailyAction(input: DailyActionInput): DailyAction {
  const selection = findPinnedAction(input) ?? computeAction(input);
  return { ...selection, isDone: input.dayRecord?.actionDone ?? false };
}
