import {createContext, useContext} from 'react';

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message, action?)`, where `action` is `{label, onPress}`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
