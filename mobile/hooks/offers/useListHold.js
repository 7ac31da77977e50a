import { useEffect, useState } from 'react';

/** After a finger lifts, the list stays still this long in case another tap follows. */
const SETTLE_MS = 800;
const SCROLLED_FROM = 8;

/** Whether a list is under a thumb or scrolled, with the handlers that find out. */
export function useListHold() {
  const [finger, setFinger] = useState('away');
  const [scrolled, setScrolled] = useState(false);

  useEffect(() => {
    if (finger !== 'lifted') return undefined;
    const timer = setTimeout(() => setFinger('away'), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [finger]);

  const press = () => setFinger('down');
  const lift = () => setFinger((before) => (before === 'down' ? 'lifted' : before));

  return {
    frozen: finger !== 'away' || scrolled,
    scrolled,
    // Phones send the touch events; the pointer events are for a mouse.
    touchHandlers: {
      onTouchStart: press,
      onTouchEnd: lift,
      onTouchCancel: lift,
      onPointerDown: press,
      onPointerUp: lift,
      onPointerLeave: lift,
    },
    noteOffset: (offset) => setScrolled(offset > SCROLLED_FROM),
  };
}
