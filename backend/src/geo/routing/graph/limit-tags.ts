import type { Tags } from '../../osm';

/** A clearance that is mapped as low, but with no figure, is closed to everything above a van. */
const UNKNOWN_LOW_HEIGHT_M = 2.5;
const FOOT_M = 0.3048;

/** Metres or tonnes per unit. */
const UNITS: Record<string, number> = {
  cm: 0.01,
  ft: FOOT_M,
  feet: FOOT_M,
  "'": FOOT_M,
  kg: 0.001,
  lb: 0.000_453_6,
  lbs: 0.000_453_6,
  st: 0.9072,
};

/** The keys that Valhalla reads, each with all keys that mean the same to a truck. */
const LIMIT_KEYS = {
  maxheight: ['maxheight'],
  maxwidth: ['maxwidth', 'width', 'opening'],
  maxlength: ['maxlength'],
  maxweight: ['maxweight', 'maxweightrating', 'maxgcweight', 'maxgcweightrating'],
  maxaxleload: ['maxaxleload'],
};
/** What may follow such a key, in any order, and leave it binding on a truck. */
const BINDING = /^(physical|legal|hgv|goods|hgv_articulated|lanes|left|right|both_ways|\d+)$/;
const DIRECTIONS = ['forward', 'backward'];
const DESTINATION_EXEMPT = /^(none|no) ?@ ?\(?(destination|delivery)\)?$/;

/** A tag's value in metres or tonnes. Of several, such as one for each lane, the lowest counts. */
export function parseLimit(value: string): number | undefined {
  if (value === 'below_default') return UNKNOWN_LOW_HEIGHT_M;
  const figures = value.split(/[;|]/).flatMap((part) => {
    const match = /(\d+(?:[.,]\d+)?)\s*([a-z']*)(?:\s*(\d+)\s*(?:"|''|in))?/.exec(
      part.toLowerCase(),
    );
    if (!match) return [];
    const [, figure = '', unit = '', inches = 0] = match;
    const amount = Number(figure.replace(',', '.'));
    // No road carries 1,000 t, so such a figure is in kilograms or millimetres.
    const perUnit = UNITS[unit] ?? (amount >= 1000 ? 0.001 : 1);
    const limit = amount * perUnit + (+inches * FOOT_M) / 12;
    return limit > 0 ? [limit] : [];
  });
  return figures.length > 0 ? Math.min(...figures) : undefined;
}

function limitsIn(sources: Tags[], keys: string[], directions: string[]) {
  return sources.flatMap((tags) =>
    Object.entries(tags).flatMap(([key, value]) => {
      const [kind = '', ...parts] = key.split(':');
      const binds = kind.startsWith('max')
        ? parts.every((part) => BINDING.test(part) || directions.includes(part))
        : parts.every((part) => part === 'carriageway');
      const limit = binds && keys.includes(kind) ? parseLimit(value) : undefined;
      const isExempt = DESTINATION_EXEMPT.test(tags[`${key}:conditional`] ?? '');
      return limit === undefined ? [] : [{ limit, isExempt }];
    }),
  );
}

const isLimitKey = (key: string) =>
  /^(max(height|width|length|weight|gcweight|axleload)|width|opening$)/.test(key);

const hasLimit = (tags: Tags) => Object.keys(tags).some(isLimitKey);

/** The tags of a node that limits the ways through it. */
export function nodeLimits(tags: Tags): Tags | undefined {
  const hasHeight = limitsIn([tags], LIMIT_KEYS.maxheight, DIRECTIONS).length > 0;
  if (tags.barrier === 'height_restrictor' && !hasHeight)
    return { ...tags, maxheight: 'below_default' };
  // The width of a tree or a sign beside the road is none of the road's.
  const { width, opening, ...signed } = tags;
  const binding = tags.barrier ? tags : signed;
  return hasLimit(binding) ? binding : undefined;
}

/** A way's tags with the strictest of its own and its nodes' limits, as Valhalla spells them. */
export function withPlainLimits(wayTags: Tags, nodeTags: Tags[]): Tags {
  const sources = [wayTags, ...nodeTags].filter(hasLimit);
  if (sources.length === 0) return wayTags;
  const plain = Object.fromEntries(Object.entries(wayTags).filter(([key]) => !isLimitKey(key)));

  for (const [target, keys] of Object.entries(LIMIT_KEYS)) {
    const write = (key: string, directions: string[]) => {
      const found = limitsIn(sources, keys, directions);
      if (found.length === 0) return;
      plain[key] = Math.min(...found.map(({ limit }) => limit)).toFixed(2);
      // A sign's "except for access" must not lift a bridge's own limit, and lifts no roof.
      if (target !== 'maxheight' && found.every(({ isExempt }) => isExempt)) {
        plain[`${key}:conditional`] = 'none @ destination';
      }
    };
    // Valhalla knows no axle load for one direction.
    const isBothWays =
      limitsIn(sources, keys, DIRECTIONS).length === limitsIn(sources, keys, []).length;
    if (target === 'maxaxleload' || isBothWays) {
      write(target, DIRECTIONS);
    } else {
      for (const direction of DIRECTIONS) write(`${target}:${direction}`, [direction]);
    }
  }
  return plain;
}
