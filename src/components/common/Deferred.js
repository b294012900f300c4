import {useDeferredValue} from 'react';

/** Mounts `children` in a later, interruptible render, so that the frame around them answers a tap first. */
export function DeferredMount({children}) {
  return useDeferredValue(true, false) ? children : null;
}

/** Also defers every update of `children`. Not for a text input, whose value must not lag. */
export function DeferredUpdates({children}) {
  return useDeferredValue(children, null);
}
