import {
  type DraftCondition,
  endStretch,
  measureDraft,
  placeCondition,
  unplacedCondition,
} from '@otn/domain';
import { proposeFromWords } from '@otn/domain/proposing';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { DraftSession } from '../services/draft-session';
import type { PartSession } from '../services/part-session';

/** Words selected in the PDF that are not a condition yet. */
export type Quote = Pick<DraftCondition, 'text' | 'language' | 'sourcePage' | 'sourceOffset'>;

/** What a place is wanted for: the selected words, or one end of a condition. */
export type Aim = { quote: Quote } | { id: string; end: 'start' | 'end' };

export function useConditionEditing(
  session: DraftSession,
  part: PartSession,
  firstId: string | undefined,
) {
  const [selectedId, setSelectedId] = useState(firstId);
  const [aim, setAim] = useState<Aim>();
  const [passQuestion, setPassQuestion] = useState<{ aim: Aim; chainagesM: number[] }>();
  const route = () => measureDraft(part.get().route);
  const editAll = (recipe: (all: DraftCondition[]) => DraftCondition[], group?: string) =>
    part.edit((last) => ({ ...last, conditions: recipe(last.conditions) }), group);

  function select(id: string | undefined) {
    setSelectedId(id);
    const condition = session.getState().draft.conditions.find((each) => each.id === id);
    const needsPlace = condition && !condition.general && condition.placement !== 'placed';
    setAim(needsPlace ? { id: condition.id, end: 'start' } : undefined);
  }

  const update = (
    id: string,
    recipe: (condition: DraftCondition) => DraftCondition,
    field?: string,
  ) =>
    editAll(
      (all) => all.map((each) => (each.id === id ? recipe(each) : each)),
      field && `${id} ${field}`,
    );

  function add(quote: Quote, finish = (condition: DraftCondition) => condition) {
    const condition = unplacedCondition({
      id: randomUUID(),
      ...proposeFromWords(quote.text),
      ...quote,
    });
    editAll((all) => [...all, finish(condition)]);
    document.getSelection()?.removeAllRanges();
    select(condition.id);
  }

  /** Asks which pass is meant if there are several. */
  function place(target: Aim, chainagesM: number[]) {
    setPassQuestion(chainagesM.length > 1 ? { aim: target, chainagesM } : undefined);
    const [atM] = chainagesM;
    if (atM === undefined || chainagesM.length > 1) return;
    if ('quote' in target) return add(target.quote, (each) => placeCondition(each, route(), atM));
    const move = target.end === 'start' ? placeCondition : endStretch;
    update(target.id, (each) => move(each, route(), atM));
    select(target.id);
  }

  /** Gives a condition the point or stretch that some words were found to mean. */
  function placeByWords(target: Aim, placeWords: string, fromM: number, toM: number) {
    // The permit's own words stay, since a structure is remembered by the number in them.
    const whole = (each: DraftCondition) =>
      placeCondition({ placeWords, ...each }, route(), fromM, toM);
    if ('quote' in target) return add(target.quote, whole);
    update(target.id, target.end === 'start' ? whole : (each) => endStretch(each, route(), toM));
    select(target.id);
  }

  return {
    selectedId,
    select,
    aim,
    setAim,
    add,
    update,
    editAll,
    place,
    placeByWords,
    passQuestion,
    dropPassQuestion: () => setPassQuestion(undefined),
    remove(id: string) {
      editAll((all) => all.filter((each) => each.id !== id));
      select(undefined);
    },
  };
}
