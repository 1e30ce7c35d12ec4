import {useState} from 'react';

/** @returns `[size, onLayout]`. Width and height are 0 until the first layout. */
export const useLayoutSize = () => {
  const [size, setSize] = useState({width: 0, height: 0});
  return [size, event => setSize(event.nativeEvent.layout)];
};
