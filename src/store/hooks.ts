import { createContext, useCallback, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { reportError } from './feedback/errors';
import type { AppDispatch, AsyncThunk, RootState, Services } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** Returns a function that starts an asynchronous thunk and shows its failure to the user. */
export function useRunCommand(): (command: AsyncThunk<unknown>) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    command => {
      dispatch(command).catch((error: unknown) => dispatch(reportError(error)));
    },
    [dispatch],
  );
}
