// A closed loop through numbered stops, and the moves that shorten it. Hermes has no JIT, so the
// inner loops work on typed arrays and call as little as they can.

/** Under a micrometre, in radians. Rounding must not pass for a gain. */
const NO_GAIN = 1e-13;
const LONGEST_STRETCH = 30;

/**
 * @param {number[]} first the order to begin with
 * @param {Float32Array[]} distances between any two stops
 * @param {number[][]} neighbours of each stop, nearest first: the only new legs that are tried
 */
export function createLoop(first, distances, neighbours) {
  const count = first.length;
  const stops = Int32Array.from(first);
  const places = new Int32Array(count);
  first.forEach((stop, place) => (places[stop] = place));
  const saved = { stops: stops.slice(), places: places.slice() };
  /** The stops whose legs have changed since they were last looked at. */
  const unsettled = [...first];
  const isUnsettled = new Uint8Array(count).fill(1);
  let gained = 0;

  /** @param {number[]} ends */
  function unsettle(ends) {
    for (let at = 0; at < ends.length; at++) {
      if (!isUnsettled[ends[at]]) unsettled.push(ends[at]);
      isUnsettled[ends[at]] = 1;
    }
  }

  /**
   * Replaces the legs a-b and c-d by a-c and b-d, by reversing the shorter side.
   * @type {(a: number, b: number, c: number, d: number) => void}
   */
  function uncross(a, b, c, d) {
    const isForward = stops[(places[a] + 1) % count] === b;
    let from = places[isForward ? b : a];
    let to = places[isForward ? c : d];
    let length = ((to - from + count) % count) + 1;
    if (2 * length > count) {
      const before = from + count - 1;
      from = (to + 1) % count;
      to = before % count;
      length = count - length;
    }
    for (; length > 1; length -= 2) {
      const stop = stops[from];
      places[(stops[from] = stops[to])] = from;
      places[(stops[to] = stop)] = to;
      if (++from === count) from = 0;
      if (--to < 0) to = count - 1;
    }
  }

  /**
   * Makes the first 2-opt or 3-opt move that gains by dropping the leg from `b` to the stop behind
   * it. The legs a-b, c-d and e-f give way to b-c, d-e and f-a.
   * @param {number} b
   * @param {1 | -1} way which direction is ahead
   */
  function improve(b, way) {
    const ahead = count + way;
    const behind = count - way;
    const origin = places[b];
    const a = stops[(origin + behind) % count];
    const fromA = distances[a];
    const fromB = distances[b];
    const nearB = neighbours[b];
    for (let i = 0; i < nearB.length; i++) {
      const c = nearB[i];
      const firstGain = fromB[a] - fromB[c];
      if (firstGain <= NO_GAIN) return false;
      const stepsToC = ((places[c] - origin) * way + count) % count;
      if (stepsToC === 1) continue;
      for (let side = 0; side < 2; side++) {
        const isBehindC = side === 0;
        const d = stops[(places[c] + (isBehindC ? behind : ahead)) % count];
        const fromD = distances[d];
        const openGain = firstGain + fromD[c];
        if (isBehindC && openGain - fromD[a] > NO_GAIN) {
          gained += openGain - fromD[a];
          uncross(a, b, d, c);
          unsettle([a, b, c, d]);
          return true;
        }
        if (d === a) continue;
        const nearD = neighbours[d];
        for (let j = 0; j < nearD.length; j++) {
          const e = nearD[j];
          const secondGain = openGain - fromD[e];
          if (secondGain <= NO_GAIN) break;
          const isBetween = ((places[e] - origin) * way + count) % count < stepsToC;
          if (e === c || e === a || !(isBetween || isBehindC)) continue;
          const f = stops[(places[e] + (isBetween ? ahead : behind)) % count];
          const gain = secondGain + distances[e][f] - fromA[f];
          if (gain <= NO_GAIN || f === d) continue;
          gained += gain;
          if (isBehindC) {
            uncross(a, b, d, c);
            uncross(a, d, f, e);
          } else {
            uncross(a, b, c, d);
            uncross(a, c, f, e);
            uncross(c, e, b, d);
          }
          unsettle([a, b, c, d, e, f]);
          return true;
        }
      }
    }
    return false;
  }

  return {
    stops,

    /**
     * Shortens the loop around some unsettled stops, and answers whether any are left.
     * @param {number} most
     */
    settle(most) {
      for (; most > 0 && unsettled.length > 0; most--) {
        const stop = unsettled[unsettled.length - 1];
        unsettled.pop();
        isUnsettled[stop] = 0;
        if (!improve(stop, 1)) improve(stop, -1);
      }
      return unsettled.length > 0;
    },

    /**
     * Remembers the loop, then takes three segments in a row in the opposite order: the "double
     * bridge", which no single move undoes.
     * @param {(below: number) => number} random
     */
    shake(random) {
      saved.stops.set(stops);
      saved.places.set(places);
      const longest = Math.min(LONGEST_STRETCH, Math.floor((count - 1) / 3));
      const cuts = [random(count)];
      for (let at = 0; at < 3; at++) cuts.push(cuts[at] + 1 + random(longest));
      let place = cuts[0];
      for (let at = 2; at >= 0; at--) {
        for (let from = cuts[at] + 1; from <= cuts[at + 1]; from++) {
          place = (place + 1) % count;
          places[(stops[place] = saved.stops[from % count])] = place;
        }
      }
      gained = 0;
      for (let at = 0; at < 4; at++) {
        const end = saved.stops[cuts[at] % count];
        const oldNext = saved.stops[(cuts[at] + 1) % count];
        gained += distances[end][oldNext] - distances[end][stops[(places[end] + 1) % count]];
        unsettle([end, oldNext]);
      }
    },

    /** Goes back to the loop before the last shake, if that was shorter. */
    keepShorter() {
      if (gained >= 0) return;
      stops.set(saved.stops);
      places.set(saved.places);
    },
  };
}
