import { useEffect } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';
import { useAppDispatch } from '../../../app/hooks';
import { setupProgressed, type SetupProgress } from './setupSlice';

/** Saves a step's fields on the phone as they are typed, so that leaving loses nothing. */
export function useKeepTyped<Values extends SetupProgress>(
  subscribe: UseFormSubscribe<Values>,
): void {
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A copy, because the store freezes what it holds and the form changes its values in place.
        callback: ({ values }) => dispatch(setupProgressed(JSON.parse(JSON.stringify(values)))),
      }),
    [dispatch, subscribe],
  );
}
