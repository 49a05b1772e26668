import type { Tags } from '../../osm';
import { parseLimit } from './limit-tags';

/** The kinds of traffic that a truck belongs to, from the most specific. */
const TRUCK_MODES = ['hgv', 'goods', 'motorcar', 'motor_vehicle', 'vehicle', 'access'];
/** A truck over the EU's 12 m for a rigid one has a trailer. */
const TRAILER_MODES = ['hgv_articulated', 'hgv:trailer', 'trailer'];
const LONGEST_RIGID_M = 12;
const DIRECTIONS = ['', ':forward', ':backward'];

const OPEN = /\b(yes|designated|permissive)\b/;
const FOR_ACCESS = /\b(destination|delivery|customers|local|residents)\b/;
const MEASURES: Record<string, string> = {
  weight: 'maxweight',
  weightrating: 'maxweight',
  maxweight: 'maxweight',
  maxweightrating: 'maxweight',
  gcweight: 'maxweight',
  gcweightrating: 'maxweight',
  axleload: 'maxaxleload',
  length: 'maxlength',
  width: 'maxwidth',
  height: 'maxheight',
};
/** Barriers that open or that a road passes through. Every other kind stops a truck. */
const PASSABLE_BARRIER =
  /^(no|yes|\w*gate|sliding_beam|toll_booth|border_control|checkpoint|cattle_grid|entrance|height_restrictor|kerb|arch|sally_port|sump_buster|bus_trap|coupure|spikes)$/;
const FOOT_GATE = /^(kissing|wicket|lych)_gate$/;

interface Clause {
  value: string;
  condition: string;
}

/** The parts of `no @ (weight>7.5); destination @ (Sa; Su)` that can bind this truck. */
function clausesOf(text: string | undefined, thisYear: number): Clause[] {
  return [...(text ?? '').matchAll(/([^@;]+)@\s*(\([^)]*\)|[^;]*)/g)]
    .map(([, value = '', condition = '']) => ({ value: value.trim(), condition }))
    .filter(({ condition }) => {
      const years = condition.match(/(?<![\d:.<>=]\s?)\b20\d\d\b(?![:+])/g);
      const hasEnded = years?.every((year) => +year < thisYear) && !/\+\s*\)?$/.test(condition);
      const isForLightOnes = /</.test(condition) && !/>/.test(condition);
      return !hasEnded && !isForLightOnes && !/hazmat/.test(condition);
    });
}

/** The limit that `weight>7.5 AND 22:00-06:00` amounts to, where it names a size. */
function limitIn(condition: string): { key: string; limit: number } | undefined {
  const [, measure = '', orEqual, figure = ''] =
    /([a-z]+)\s*>(=?)\s*([^;)A-Z]+)/.exec(condition) ?? [];
  const [key, limit] = [MEASURES[measure], parseLimit(figure)];
  return key && limit ? { key, limit: orEqual ? limit - 0.01 : limit } : undefined;
}

/**
 * Tags with every ban that binds a truck spelt as `hgv` or as a limit. The hour of a trip is not
 * known, so a ban by time, season or weather always holds, unless its last year is over.
 */
export function withPlainBans(tags: Tags, thisYear = new Date().getUTCFullYear()): Tags {
  if (
    !Object.keys(tags).some((key) => /conditional|motorcar|trailer|articulated|^barrier$/.test(key))
  )
    return tags;
  const plain = { ...tags };
  let count = 0;
  // Each under a key of its own, so that "except for access" lifts only the one that it is on.
  const addLimit = (key: string, limit: number | string, value = 'no') => {
    const own = `${key}:${count++}`;
    plain[own] = String(limit);
    if (FOR_ACCESS.test(value)) plain[`${own}:conditional`] = 'none @ destination';
  };

  for (const direction of DIRECTIONS) {
    const hgv = `hgv${direction}`;
    const restrict = (value: string) => {
      if (plain[hgv] !== 'no') plain[hgv] = FOR_ACCESS.test(value) ? 'destination' : 'no';
    };
    // Road signs that bar cars bar every vehicle with two tracks.
    const car = tags[`motorcar${direction}`];
    if (car && !OPEN.test(car) && !tags[hgv] && !tags.hgv) restrict(car);
    // A permit's line may follow any road that is open to cars.
    if (car && !OPEN.test(car)) delete plain[`motorcar${direction}`];

    for (const mode of TRUCK_MODES) {
      const key = `${mode}${direction}:conditional`;
      delete plain[key];
      for (const { value, condition } of clausesOf(tags[key], thisYear)) {
        const size = limitIn(condition);
        if (OPEN.test(value)) continue;
        if (size) addLimit(size.key + direction, size.limit, value);
        else if (mode !== 'goods' && (mode === 'hgv' || !OPEN.test(tags.hgv ?? '')))
          restrict(value);
      }
    }
    for (const mode of TRAILER_MODES) {
      const always = tags[mode + direction];
      const sometimes = clausesOf(tags[`${mode}${direction}:conditional`], thisYear);
      for (const value of [always, ...sometimes.map((clause) => clause.value)]) {
        if (value && !OPEN.test(value)) addLimit(`maxlength${direction}`, LONGEST_RIGID_M, value);
      }
    }
  }

  for (const [key, text] of Object.entries(tags)) {
    if (!key.startsWith('max') || !key.endsWith(':conditional')) continue;
    for (const { value } of clausesOf(text, thisYear)) {
      if (parseLimit(value)) addLimit(key.replace(':conditional', ''), value);
    }
  }

  const { barrier } = tags;
  const stops = (kind: string) =>
    plain.hgv === 'no' || !PASSABLE_BARRIER.test(kind) || FOOT_GATE.test(kind);
  if (barrier && stops(barrier)) plain.barrier = 'block';
  return plain;
}
