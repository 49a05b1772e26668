import {
  summariseTrip,
  type ConditionOutcome,
  type RevisedCondition,
  type TripEvent,
  type TripOverview,
} from '@otn/domain';
import { stringify } from 'csv-stringify/sync';
import { formatsFor } from './formats';
import { fill, labelsFor, partTitle, type Labels } from './labels';
import { Paper } from './paper';
import { quoter } from './quoter';

export interface TripReport {
  trip: TripOverview;
  events: TripEvent[];
  conditions: RevisedCondition[];
  timeZone: string;
  language: string;
}

const CSV_COLUMNS = [
  'entry',
  'fromStartM',
  'category',
  'text',
  'outcome',
  'time',
  'aheadM',
  'delivery',
  'passed',
  'speedKmh',
  'limitKmh',
  'remarks',
  'position',
  'returned',
  'number',
  'driver',
  'timeZone',
  'part',
  'heardAt',
  'heardFromM',
  'heardToM',
] as const;

const remarksOn = (
  { overspeed, estimated, revision, heard }: Omit<ConditionOutcome, 'condition'>,
  labels: Labels,
) => [
  ...(revision ? [`${labels.revision} ${revision}`] : []),
  ...(heard?.late ? [labels.heardLate] : []),
  ...(heard?.held ? [labels.heardHeld] : []),
  ...(overspeed ? [labels.overspeed] : []),
  ...(estimated ? [labels.estimated] : []),
];

const lines = (...parts: (string | null)[]) => parts.filter(Boolean).join('\n');
const whole = (value: number | null | undefined) => (value == null ? null : Math.round(value));

export function tripReportPdf({ trip, events, conditions, timeZone, language }: TripReport) {
  const labels = labelsFor(language);
  const format = formatsFor(labels, timeZone);
  const summary = summariseTrip(events, conditions);
  const { joined } = summary;
  const heardAt = (beforeM: number) =>
    `${format.metres(Math.abs(beforeM))} ${beforeM < 0 ? labels.after : labels.before}`;
  const name = trip.permitTitle || trip.permitNumber;
  const paper = new Paper(
    `${labels.report}: ${name}`,
    (page, pages) => [labels.page(page, pages), format.time(trip.startedAt), name].join(' · '),
    'landscape',
  );

  paper.title(labels.report, name);
  paper.facts([
    [labels.number, trip.permitNumber],
    [labels.revision, String(trip.revision)],
    [labels.part, trip.part ? partTitle(trip.part, labels) : ''],
    [labels.driver, `${trip.driverName} (${labels.modes[trip.mode]})`],
    [labels.state, trip.endedEarly ? labels.endedEarly : labels.states[trip.state]],
    [labels.started, format.time(trip.startedAt)],
    [labels.ended, format.time(trip.endedAt)],
    [labels.joined, joined ? `${format.metres(joined.chainageM)} · ${format.time(joined.at)}` : ''],
    [labels.timeZone, timeZone],
    [labels.progress, `${format.metres(trip.progressM)} / ${format.metres(trip.lengthM)}`],
    [labels.spokenCount, labels.outOf(summary.counts.spoken, summary.conditions.length)],
    [labels.lateCount, String(summary.counts.late)],
    [labels.missedCount, String(summary.counts.missed)],
  ]);

  paper.heading(labels.deviations);
  paper.table(
    [
      { heading: labels.time, width: 130 },
      { heading: labels.entry, width: 130 },
      { heading: labels.fromStart, width: 90 },
      { heading: labels.position, width: 150 },
      { heading: labels.returned },
    ],
    summary.deviations.map((deviation) => [
      format.time(deviation.at),
      labels.deviationKinds[deviation.kind],
      format.metres(deviation.chainageM),
      format.position(deviation.position),
      lines(format.time(deviation.returnedAt), format.metres(deviation.returnedChainageM)),
    ]),
    labels.noDeviations,
  );

  if (summary.timeWarnings.length > 0) paper.heading(labels.drivingTimes);
  paper.facts(
    summary.timeWarnings.map(({ kind, at, minutesLeft, chainageM = 0 }) => [
      format.time(at),
      `${fill(labels.timeWarnings[kind], { minutes: minutesLeft })} · ${format.metres(chainageM)}`,
    ]),
  );

  paper.heading(labels.conditions);
  const quote = quoter(paper, conditions, labels);
  paper.table(
    [
      { heading: labels.fromStart, width: 76 },
      { heading: labels.text },
      { heading: labels.heardAt, width: 112 },
      { heading: labels.heardM, width: 96 },
      { heading: labels.passed, width: 112 },
      { heading: labels.outcome, width: 86 },
    ],
    summary.conditions.map((entry) => [
      format.place(entry.condition),
      quote(entry.condition.text),
      lines(
        format.time(entry.heard?.at ?? entry.announcedAt),
        entry.delivery && labels.deliveries[entry.delivery],
      ),
      [entry.heard?.fromBeforeM, entry.heard?.toBeforeM]
        .flatMap((beforeM) => (beforeM == null ? [] : heardAt(beforeM)))
        .join(' –\n'),
      lines(
        format.time(entry.passedAt),
        entry.passedSpeedKmh === null ? null : `${whole(entry.passedSpeedKmh)} km/h`,
      ),
      lines(labels.outcomes[entry.outcome], ...remarksOn(entry, labels)),
    ]),
    labels.noConditions,
  );
  return paper.finish();
}

/**
 * One row for a late joining, and for each condition, deviation and driving-time warning, as the
 * language's Excel opens it.
 */
export function tripReportCsv({ trip, events, conditions, timeZone, language }: TripReport) {
  const labels = labelsFor(language);
  const format = formatsFor(labels, timeZone);
  const summary = summariseTrip(events, conditions);
  const part = trip.part && partTitle(trip.part, labels);
  const common = { number: trip.permitNumber, driver: trip.driverName, timeZone, part };
  const { joined } = summary;
  const rows = [
    ...(joined
      ? [
          {
            ...common,
            entry: labels.joined,
            fromStartM: whole(joined.chainageM),
            time: format.time(joined.at),
          },
        ]
      : []),
    ...summary.conditions.map(({ condition, ...entry }) => ({
      ...common,
      entry: labels.condition,
      fromStartM: condition.general ? null : whole(condition.chainageM),
      category: labels.categories[condition.category],
      text: condition.text,
      outcome: labels.outcomes[entry.outcome],
      time: format.time(entry.announcedAt),
      aheadM: whole(entry.announcedBeforeM),
      delivery: entry.delivery && labels.deliveries[entry.delivery],
      passed: format.time(entry.passedAt),
      speedKmh: whole(entry.passedSpeedKmh),
      limitKmh: whole(condition.speedLimitKmh),
      heardAt: format.time(entry.heard?.at ?? null),
      heardFromM: whole(entry.heard?.fromBeforeM),
      heardToM: whole(entry.heard?.toBeforeM),
      remarks: remarksOn(entry, labels).join(', '),
    })),
    ...summary.deviations.map((deviation) => ({
      ...common,
      entry: labels.deviationKinds[deviation.kind],
      fromStartM: whole(deviation.chainageM),
      time: format.time(deviation.at),
      position: format.position(deviation.position),
      returned: format.time(deviation.returnedAt),
    })),
    ...summary.timeWarnings.map((warning) => ({
      ...common,
      entry: fill(labels.timeWarnings[warning.kind], { minutes: warning.minutesLeft }),
      fromStartM: whole(warning.chainageM),
      time: format.time(warning.at),
      speedKmh: whole(warning.speedKmh),
      position: format.position(warning.position ?? null),
    })),
  ];
  return stringify(rows, {
    columns: CSV_COLUMNS.map((key) => ({ key, header: labels[key] })),
    header: true,
    bom: true,
    delimiter: labels.csvSeparator,
    record_delimiter: 'windows',
    // Quoted, a text stays in its cell whichever separator the spreadsheet expects.
    quoted_string: true,
    escape_formulas: true,
  });
}
