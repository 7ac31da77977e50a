import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';

const pick = (heights, keys) => Object.fromEntries(keys.map((key) => [key, heights[key]]));

/**
 * Follows where a list's rows are on the screen, but for the courier's own scrolling. `keys` name the rows from
 * the top. `placeOf(key)` changes when that row moves or the list comes into view, and for nothing else.
 *
 * The `frame` props go on a view around the list, `onScroll` on the list, and `onRowLayout(key)` on each row.
 * `noteJump()` is for moving the whole list.
 */
export function useListMoves(keys) {
  const focused = useIsFocused();
  const [heights, setHeights] = useState({});
  const [jumps, setJumps] = useState(0);
  const [absorbed, setAbsorbed] = useState(0);
  const frame = useRef(null);
  const frameTop = useRef(null);
  const lastScroll = useRef({ offset: 0, end: 0 });
  const noteJump = () => setJumps((count) => count + 1);

  function placeOf(key) {
    const above = keys.slice(0, keys.indexOf(key));
    // A row that has yet to be measured is most likely as high as this one.
    const top = above.reduce((sum, each) => sum + (heights[each] ?? heights[key] ?? 1), 0);
    return `${focused} ${jumps} ${top - absorbed}`;
  }

  const onRowLayout = (key) => (event) => {
    const { layout } = event.nativeEvent;
    const height = Math.round(layout.height);
    // A covered screen has no size on the web.
    if (height === 0 || height === heights[key]) return;
    // A browser, which alone gives `top`, scrolls to make up for a change above what is in sight.
    const isAbsorbed = heights[key] !== undefined && layout.top + height <= frameTop.current;
    if (isAbsorbed) setAbsorbed((pixels) => pixels + height - heights[key]);
    setHeights((known) => ({ ...pick(known, keys), [key]: height }));
  };

  function onFrameLayout({ nativeEvent }) {
    if (nativeEvent.layout.height === 0) return;
    frame.current?.measureInWindow((_left, top) => {
      if (frameTop.current !== null && Math.abs(top - frameTop.current) > 1) noteJump();
      frameTop.current = top;
    });
  }

  /** A list that is scrolled to its end slides back when it gets shorter, or gets more room. */
  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const end = Math.max(0, contentSize.height - layoutMeasurement.height);
    const before = lastScroll.current;
    if (end < Math.min(before.offset, before.end) - 1) noteJump();
    lastScroll.current = { offset: contentOffset.y, end };
  }

  return { placeOf, onRowLayout, onScroll, noteJump, frame: { ref: frame, onLayout: onFrameLayout } };
}
