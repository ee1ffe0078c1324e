import type { UnknownAction } from '@reduxjs/toolkit';
import type { ChangeContext, UserData } from '../common/models';
import { changesCommitted } from './dataSlice';
import type { AppThunk, RootState } from './store';

/**
 * The path of every edit. Inside the write queue it computes the changed collections from committed state,
 * writes them in one transaction, and only then updates the store. An empty result writes nothing.
 * `createSuccessAction` receives the same state as `computeChanges`; its action is dispatched before the next task.
 */
export function commitChanges(
  computeChanges: (
    state: RootState,
    context: ChangeContext,
  ) => Partial<UserData>,
  createSuccessAction?: (state: RootState) => UnknownAction,
): AppThunk {
  return (dispatch, getState, { services, repository, writeQueue }) =>
    writeQueue.enqueue(async () => {
      const state = getState();
      const changes = computeChanges(state, {
        today: services.clock.getLocalDate(),
        timestamp: services.clock.getTimestamp(),
        generateId: services.generateId,
      });
      if (Object.keys(changes).length > 0) {
        await repository.writeChanges(changes);
        dispatch(changesCommitted({ data: changes }));
        if (createSuccessAction) {
          dispatch(createSuccessAction(state));
        }
      }
    });
}
