import manifest from '../../package.json' with { type: 'json' };

/** The day on which each version came out. A test fails while the package's version has none. */
const RELEASE_DAYS: Record<string, string> = { '0.1.1': '2027-01-06', '0.2.0': '2027-01-10' };

export const SOFTWARE = {
  name: `Oversize Transport Navigation ${manifest.version}`,
  day: RELEASE_DAYS[manifest.version]!,
};
