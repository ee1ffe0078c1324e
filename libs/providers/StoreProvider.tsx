import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { Provider } from 'react-redux';
import { useAppSelector } from '../redux/hooks';
import { loadData, selectIsLoaded } from '../redux/storage';
import { createAppStore } from '../redux/store';
import { useServices } from './ServicesProvider';

function LoadedContent({ children }: PropsWithChildren): ReactNode {
  return useAppSelector(selectIsLoaded) ? children : null;
}

/** Renders nothing until the launch read has finished, so the first frame is already composed. */
export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    store.dispatch(loadData());
  }, [store]);

  return (
    <Provider store={store}>
      <LoadedContent>{children}</LoadedContent>
    </Provider>
  );
}
