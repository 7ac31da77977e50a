import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * `moves` changes whenever a whole list may have moved under the thumb: on coming into view, at `noteMove()`, and
 * when a view given `onResize(name)` as its `onLayout` changes height.
 */
export function useListMoves() {
  const [count, setCount] = useState(0);
  const [heights] = useState(() => new Map());
  const noteMove = useCallback(() => setCount((before) => before + 1), []);

  const onResize = (name) => (event) => {
    const { height } = event.nativeEvent.layout;
    // A covered screen has no size on the web.
    if (height === 0) return;
    if (Math.abs(heights.get(name) - height) > 1) noteMove();
    heights.set(name, height);
  };
  return { moves: `${count} ${useIsFocused()}`, noteMove, onResize };
}
