import { loadData } from '../libs/redux/storage';
import { createAppStore } from '../libs/redux/store';
import {
  createFakeServices,
  type FakeServiceOptions,
} from './fakes/fakeServices';

/** Launches the app's store without its screens. */
export async function loadStore(options?: FakeServiceOptions) {
  const services = createFakeServices(options);
  const store = createAppStore(services);
  await store.dispatch(loadData());
  return { ...services, store };
}
