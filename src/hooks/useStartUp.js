import {focusManager, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';

/** Initialises the services once, and lets react-query refetch on return from the background. */
export function useStartUp() {
  const {appState, initialize} = useServices();

  useEffect(() => {
    const subscription = appState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [appState]);

  return useQuery({
    queryKey: ['startUp'],
    queryFn: () => initialize().then(() => true),
    staleTime: Infinity,
  });
}
