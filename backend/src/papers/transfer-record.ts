import {
  formatPermitId,
  type Condition,
  type Confirmation,
  type CoverSheet,
  type PartSummary,
} from '@otn/domain';
import { formatsFor } from './formats';
import { fill, labelsFor, partTitle, type Labels } from './labels';
import { Paper } from './paper';
import { quoter } from './quoter';
import { ruleLines } from './rule-lines';

export interface ReleaseFacts {
  permitId: string;
  revision: number;
  cover: CoverSheet;
  pdf: { fileName: string; sha256: string };
  released: Pick<Confirmation, 'name' | 'at'>;
  software: { name: string; day: string };
  map: { name: string; id: string; dataAt?: string; builtAt: string };
  language: string;
}

export interface Transferred {
  parts: (PartSummary & { conditions: Condition[] })[];
  confirmations: Record<string, Confirmation>;
}

type TransferRecord = ReleaseFacts & Transferred;

function writeConditions(
  paper: Paper,
  { parts, confirmations, cover }: TransferRecord,
  labels: Labels,
) {
  const format = formatsFor(labels, cover.timeZone);
  const quote = quoter(
    paper,
    parts.flatMap(({ conditions }) => conditions),
    labels,
  );

  function row(condition: Condition) {
    const { id, text, general, sourcePage } = condition;
    const confirmed = confirmations[id];
    return [
      String(sourcePage ?? '–'),
      quote(text),
      general ? labels.general : `${format.place(condition)}\n${format.position(condition)}`,
      ruleLines(condition, labels)
        .map((line) => line.text)
        .join('\n'),
      confirmed ? `${confirmed.name}\n${format.time(confirmed.at)}` : labels.transfer.withRelease,
    ];
  }

  for (const part of parts) {
    paper.heading(`${partTitle(part, labels)} · ${format.number(part.lengthM / 1000)} km`);
    paper.table(
      [
        { heading: labels.sourcePage, width: 50 },
        { heading: labels.text },
        { heading: labels.fromStart, width: 115 },
        { heading: labels.rulesHeading, width: 150 },
        { heading: labels.transfer.confirmed, width: 130 },
      ],
      part.conditions.map(row),
      labels.noConditions,
    );
  }
}

/** What one release took over from the permit, for whoever signs the function certificate. */
export async function transferRecordPdf(record: TransferRecord) {
  const { cover, revision, pdf, released, map, software } = record;
  const labels = labelsFor(record.language);
  const { transfer } = labels;
  const format = formatsFor(labels, cover.timeZone);
  const edition = `${cover.number} · ${labels.revision} ${revision}`;
  const paper = new Paper(
    `${transfer.title} ${edition}`,
    (page, pages) => [labels.page(page, pages), transfer.title, edition].join(' · '),
    'landscape',
  );

  paper.title(transfer.title, cover.title);
  paper.paragraph(transfer.notACertificate);
  paper.facts([
    [labels.number, cover.number],
    [labels.authority, cover.authority],
    [labels.haulier, cover.haulier],
    [labels.validity, `${format.day(cover.validFrom)} – ${format.day(cover.validTo)}`],
    [transfer.pdf, `${pdf.fileName}\nSHA-256 ${pdf.sha256}`],
    [labels.permitId, formatPermitId(record.permitId)],
    [labels.revision, String(revision)],
    [transfer.released, fill(transfer.releasedBy, { ...released, at: format.time(released.at) })],
    [labels.timeZone, cover.timeZone],
    [transfer.map, fill(transfer.mapBuilt, { ...map, at: format.time(map.builtAt) })],
    [transfer.mapData, map.dataAt ? format.time(map.dataAt) : transfer.mapUndated],
    [transfer.software, software.name],
    [transfer.softwareDate, format.day(software.day)],
  ]);
  writeConditions(paper, record, labels);
  return { fileName: `${transfer.title} ${revision}.pdf`, bytes: await paper.finish() };
}
