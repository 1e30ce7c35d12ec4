import {useSyncExternalStore} from 'react';

const selectWholeValue = value => value;

export const useObservable = (observable, selectValue = selectWholeValue) =>
  useSyncExternalStore(observable.subscribe, () =>
    selectValue(observable.getValue()),
  );
