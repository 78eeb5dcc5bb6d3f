// The second half of a double tap would hit whatever the first one brought under the finger.
import { createContext, useCallback, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from './theme';
import { useFleeting } from './useFleeting';

/** Longer than a double tap, and shorter than seeing something and aiming at it. */
export const SETTLE_MS = 350;
const REACH = TOUCH_SIZE / 2;

/** @typedef {{ x: number, y: number, at: number }} Tap */
/** @typedef {(event?: { nativeEvent?: any }) => boolean} AcceptTap */

const AcceptContext = createContext(/** @type {AcceptTap} */ (() => true));
const TapContext = createContext(/** @type {Tap | null} */ (null));

/** Returns a function that says whether a press should act. Keys and screen readers have no place, and always do. */
export const useAcceptTap = () => useContext(AcceptContext);

/** @param {import('react').PropsWithChildren} props */
export function TapGuard({ children }) {
  const last = useRef(/** @type {Tap | null} */ (null));
  const [shielded, setShielded] = /** @type {typeof useFleeting<Tap>} */ (useFleeting)(SETTLE_MS);

  /** @type {AcceptTap} */
  const accept = useCallback(
    (event) => {
      // Input times, so that a slow render between two taps does not part them.
      const { pageX: x, pageY: y, timeStamp, timestamp: at = timeStamp } = event?.nativeEvent ?? {};
      if (!x && !y) return true;
      const before = last.current;
      if (before && at - before.at < SETTLE_MS && Math.hypot(x - before.x, y - before.y) < REACH)
        return false;
      setShielded((last.current = { x, y, at }));
      return true;
    },
    [setShielded],
  );

  return (
    <AcceptContext value={accept}>
      <TapContext value={shielded}>
        {children}
        <TapShield />
      </TapContext>
    </AcceptContext>
  );
}

/** In a browser, a press on the shield would take the focus from a field that has just opened. */
const KEEPS_FOCUS = /** @type {{}} */ ({
  onMouseDown: (/** @type {Event} */ event) => event.preventDefault(),
});

/** Covers the place of the last tap for a moment, against controls that are not ours. Each window needs one. */
export function TapShield() {
  const tap = useContext(TapContext);
  if (!tap) return null;
  return (
    <View
      collapsable={false}
      {...KEEPS_FOCUS}
      style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', zIndex: 2, width: TOUCH_SIZE, height: TOUCH_SIZE },
});
