import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useJustChanged } from '../../hooks';

/** A thumb needs half a second to change its aim, and the screen a moment to show the move. */
const REST_MS = 600;
/** An older touch is not this press's own: a screen reader or a keyboard presses with none. */
const LONGEST_PRESS_MS = 3000;

export const Steadiness = createContext({ resting: false, wasAimed: () => true });

/**
 * What is inside takes no tap just after its `place` has changed, since the tap was aimed at something else.
 * Unless `atMount` is false, the same goes for its first appearance.
 */
export function Steady({ place, atMount = true, children, ...props }) {
  const outer = useContext(Steadiness);
  const resting = useJustChanged(place, REST_MS, { atMount });
  const movedAt = useRef(-Infinity);
  const touchedAt = useRef(-Infinity);

  useLayoutEffect(() => {
    if (resting) movedAt.current = performance.now();
  }, [place, resting]);

  function touch() {
    touchedAt.current = performance.now();
  }

  // A finger may come down during the rest and lift after it.
  const wasAimed = () =>
    touchedAt.current >= movedAt.current + REST_MS ||
    performance.now() - touchedAt.current > LONGEST_PRESS_MS;

  const steadiness = { resting: resting || outer.resting, wasAimed: () => wasAimed() && outer.wasAimed() };

  return (
    <View onTouchStart={touch} onPointerDown={touch} {...props}>
      <Steadiness value={steadiness}>{children}</Steadiness>
    </View>
  );
}
