import type { ChangeContext, UserData } from '../common/models';
import { changesCommitted } from './dataSlice';
import type { AppThunk, RootState } from './store';

/**
 * The path of every edit. Inside the write queue it computes the changed collections from committed state,
 * writes them in one transaction, and only then updates the store. An empty result writes nothing.
 */
export function commitChanges(
  computeChanges: (
    state: RootState,
    context: ChangeContext,
  ) => Partial<UserData>,
): AppThunk {
  return (dispatch, getState, { services, repository, writeQueue }) =>
    writeQueue.enqueue(async () => {
      const changes = computeChanges(getState(), {
        today: services.clock.getLocalDate(),
        timestamp: services.clock.getTimestamp(),
        generateId: services.generateId,
      });
      if (Object.keys(changes).length > 0) {
        await repository.writeChanges(changes);
        dispatch(changesCommitted({ data: changes }));
      }
    });
}
