import type { ReadingDoubt } from '@otn/domain';
import { unwrapText, type Line } from '@otn/domain/pages';
import type { StatedCondition, StatedPart, StatedPermit } from '../../stated-permit.types';
import { finished } from './finishing';
import { outlineOf, type Heading } from './outline';
import { CITATION } from './paragraphs';
import { joinPlace, type Piece } from './pieces';
import {
  couldBePlace,
  hasLocator,
  hasMeasure,
  hasRoad,
  hasRoadNumber,
  loadIn,
  type Section,
} from './vocabulary';

type Parts = readonly Pick<StatedPart, 'label' | 'loaded' | 'words'>[];

/** A piece that has only a place or only an order, and waits for the pieces after it. */
interface Lead {
  piece: Piece;
  isUsed: boolean;
}

const wordsOf = (lines: Line[]) => unwrapText(lines.map(({ text }) => text).join('\n'));
/** A place that begins with one of these has its road from above. */
const WITHIN_ROAD = '(?:(?:von|ab) )?(?:km|BW|NK|zwischen|gesamte|Einmündung|Kreuzung)';
const withoutCorner = (place: string) => place.replace(/^(?:Einmündung|Kreuzung).*/, '');
const roadOf = (place: string) => place.replace(new RegExp(`(?:, |(?:^| )${WITHIN_ROAD}).*`), '');

const OPENS_LIST = /:$|^(?:Sperrzeit(?:en)?|Fahrverbote?)$/;
const FORBIDS =
  /^(?!.*\b(?:wenn|sofern|falls)\b).*(?:nicht|verbot|untersagt|unzulässig|sperrzeit|vermeiden|unterlassen)/i;
const HOURS = /\d Uhr|\d:\d\d/;
const CITES = /\bAuflagen? (?:Nr\. ?)?\d/;

/** Gives each order its place and parts, from its own words or from what stands above it. */
class Collector {
  readonly conditions: StatedCondition[] = [];
  readonly leftovers: StatedPermit['leftovers'] = [];
  private section: Section = 'other';
  private parts?: string[];
  private road = '';
  private place?: Lead;
  private order?: Lead;
  /** A place got no order, so the next order may have been its own. */
  private isPlaceLeft = false;
  /** The condition that the piece before became. */
  private last?: StatedCondition;

  constructor(private readonly known: Parts) {}

  /** A street such as "Am Hafen" is known only by the route that names it. */
  private isStreet(name: string) {
    const isLast = (token: string) => token === name || token.endsWith(` ${name}`);
    return couldBePlace(name) && this.known.some(({ words }) => words.split(/ [–-] /).some(isLast));
  }

  heading({ section, parts, loaded, name = '' }: Heading) {
    this.endLeads();
    this.road = name && this.isStreet(name) ? name : '';
    this.last = undefined;
    if (section) this.section = section;
    this.parts = parts ?? this.partsThatAre(loaded) ?? (section ? undefined : this.parts);
  }

  private partsThatAre(loaded: boolean | undefined) {
    const labels = this.known.filter((part) => part.loaded === loaded).map(({ label }) => label);
    return labels.length > 0 ? labels : undefined;
  }

  piece(stated: Piece) {
    const isStreet = !stated.place && stated.text && this.isStreet(stated.text);
    const piece = isStreet ? { ...stated, place: stated.text, text: '' } : stated;
    const { last } = this;
    this.last = undefined;
    const isAttached = last && (piece.opening === 'tight' || last.text.endsWith(':'));
    if (isAttached && piece.text && !piece.place && last.placeWords) {
      this.extend(last, piece, { text: `${last.text} ${piece.text}` });
    } else if (
      isAttached &&
      piece.place &&
      !piece.text &&
      !this.place?.isUsed &&
      !this.order &&
      !last.placeWords
    ) {
      this.extend(last, piece, {
        placeWords: piece.place,
        parts: piece.parts ?? last.parts,
        doubts: last.doubts.filter((doubt) => doubt !== 'noPlace'),
      });
      // Where places follow their orders, the next order is no sequel to this one.
      this.last = undefined;
    } else if (!piece.text) this.placeAlone(piece);
    else if (OPENS_LIST.test(piece.text) && !piece.place && hasMeasure(piece.text)) {
      this.endLeads();
      this.order = { piece, isUsed: false };
    } else this.ordered(piece);
  }

  endLeads() {
    const { place, order } = this;
    this.place = this.order = undefined;
    if (order && !order.isUsed) this.add(order.piece);
    if (!place || place.isUsed) return;
    this.leave(place.piece);
    this.isPlaceLeft = hasLocator(place.piece.place) && this.section !== 'other';
  }

  private extend(condition: StatedCondition, { lines }: Piece, words: Partial<StatedCondition>) {
    this.last = Object.assign(condition, words, { lines: [...condition.lines, ...lines] });
  }

  /** A heading for the orders under it, or one of the places that an order above it lists. */
  private placeAlone(piece: Piece) {
    const { order, place } = this;
    if (!piece.place) return this.leave(piece);
    if (order) {
      order.isUsed = true;
      return this.add({
        ...piece,
        text: order.piece.text,
        parts: piece.parts ?? order.piece.parts,
      });
    }
    const goesOn = place && !place.isUsed && !hasRoadNumber(withoutCorner(piece.place));
    if (goesOn) {
      const above = place.piece;
      place.piece = {
        ...above,
        place: joinPlace(above.place, piece.place),
        lines: [...above.lines, ...piece.lines],
      };
      return;
    }
    this.endLeads();
    this.place = { piece, isUsed: false };
  }

  private ordered(piece: Piece) {
    const { place, order } = this;
    // Without the words that lead up to it, an item of a list of bans would say the opposite.
    const isItem =
      HOURS.test(piece.text) || (!piece.place && (!order?.isUsed || piece.opening === 'bullet'));
    const isOwn =
      CITATION.test(piece.text) ||
      (piece.opening === 'number' && order?.piece.opening === 'number');
    if (order && isItem && !isOwn && (FORBIDS.test(order.piece.text) || HOURS.test(piece.text))) {
      order.isUsed = true;
      const text = `${order.piece.text.replace(/:?$/, ':')} ${piece.text}`;
      return this.add({ ...piece, text, parts: piece.parts ?? order.piece.parts });
    }
    const hasOwnPlace =
      place &&
      piece.place &&
      (hasRoadNumber(withoutCorner(piece.place)) ||
        (hasLocator(piece.place) && hasLocator(place.piece.place)));
    const isNextEntry =
      place?.isUsed && piece.opening === 'number' && place.piece.opening === 'number';
    if (!place || hasOwnPlace || isNextEntry || CITATION.test(piece.text)) {
      this.endLeads();
      return this.add(piece);
    }
    const isGuess = place.isUsed && !piece.place && piece.opening === 'spaced';
    this.add(
      {
        ...piece,
        place: joinPlace(place.piece.place, hasLocator(piece.place) ? piece.place : ''),
        parts: piece.parts ?? place.piece.parts,
        number: place.piece.number,
        lines: place.isUsed ? piece.lines : [...place.piece.lines, ...piece.lines],
      },
      isGuess ? ['placeAbove'] : [],
    );
    place.isUsed = true;
  }

  private add(piece: Piece, doubts: ReadingDoubt[] = []) {
    const { section } = this;
    const { text, lines, number } = piece;
    const isCited = CITATION.test(text);
    const isLocated = hasLocator(piece.place) || hasRoadNumber(piece.place);
    const isListed = piece.opening === 'number' || piece.opening === 'bullet';
    const isOrder = isCited || CITES.test(text) || hasMeasure(text);
    const isAfterPlace = hasLocator(piece.place) && !piece.place.includes(text);
    const isOutside = section === 'other';
    const isCondition = isOutside
      ? isCited || isAfterPlace || (isLocated && isOrder)
      : isOrder || isListed || (!!piece.place && (section === 'route' || isLocated));
    if (!isCondition) return this.leave(piece);

    // Among the route's conditions, words without a known place may still name one.
    const isBound = section === 'route' && !isCited;
    let placeWords = isBound || isLocated ? piece.place : '';
    const road = roadOf(placeWords);
    const isOnRoadAbove = placeWords && !road && !hasRoad(withoutCorner(placeWords));
    if (isOnRoadAbove) placeWords = joinPlace(this.road, placeWords);
    else if (road) this.road = couldBePlace(road) ? road : '';
    // Among the general ones, a bare "A3" may be an entry's number, or one road of several meant.
    const isUnclear = placeWords ? section === 'general' && !hasLocator(placeWords) : isBound;
    const numbered = this.known.find(
      ({ label }) => label === number || (label.includes('.') && number?.startsWith(`${label}.`)),
    );
    this.last = {
      text,
      placeWords,
      parts:
        piece.parts?.map((label) => this.labelLike(label)) ??
        this.parts ??
        (numbered && [numbered.label]) ??
        this.partsThatAre(loadIn(placeWords)),
      lines,
      doubts: [
        ...doubts,
        ...(isOutside && !isCited ? (['outside'] as const) : []),
        ...(isUnclear ? (['noPlace'] as const) : []),
      ],
    };
    if (this.isPlaceLeft) this.last.doubts.push('twoPlaces');
    this.isPlaceLeft = false;
    this.conditions.push(this.last);
  }

  /** A scan loses the dot of "1.2", or makes a comma of it. */
  private labelLike(read: string) {
    const isLike = ({ label }: Parts[number]) => label.replace('.', '') === read.replace(/\D/, '');
    return this.known.find(isLike)?.label ?? read;
  }

  private leave({ lines, text, place }: Piece) {
    const words = place || !text ? wordsOf(lines) : text;
    if (this.section !== 'other' || hasMeasure(words) || hasLocator(words))
      this.leftovers.push({ lines, text: words });
  }
}

/** The conditions as printed, and all text among them that became none. */
export function printedConditions(lines: readonly Line[], parts: Parts) {
  const collector = new Collector(parts);
  for (const entry of outlineOf(lines)) {
    if ('heading' in entry) collector.heading(entry.heading);
    else collector.piece(entry.piece);
  }
  collector.endLeads();
  return { conditions: finished(collector.conditions), leftovers: collector.leftovers };
}
