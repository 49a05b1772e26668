import { anyOf } from '../patterns';
import type { RuleWords } from '../vocabulary';

const lane = (side: string) => new RegExp(`(?<!from the )\\b(?:${side})(?:[ -]hand)? lane\\b`);

export const ruleWords: RuleWords = {
  abbreviation: /max|min|approx|tel|e\.g|i\.e|mon|tues?|wed|thu|thurs?|fri|sat|sun/,
  and: /and|or|nor/,
  article: /no|not|any/,
  newClause: /but|then|if|unless|until(?= no| there)|so that/,
  continuation: /is|are|even|on|in|at|under/,
  bansWhatFollows: /(?:prohibited|forbidden|not (?:allowed|permitted))(?=:)/,
  inTheEvent: /\b(?:if|in (?:case|the event) of|when (?:wet|necessary)|in (?:fog|rain|snow|ice))\b/,
  waived: anyOf(
    /\b(?:not|no longer|no(?: [\w-]+){1,3}) (?:required|necessary|needed)|\bno need\b|\bneed not\b/,
    /\b(?:waived|lifted|ends|does not apply)\b|^end of\b/,
    /(?<!no )\b(?:stopping|overtaking) (?:is )?(?:allowed|permitted)/,
  ),
  not: /\b(?:not|no(?!\.)|never|neither|don't|mustn't|cannot|prohibited|forbidden|banned|closed|avoid(?:ed)?|only in an emergency)\b/,
  without: /without/,
  idiom: /\bno(?:t)? (?:more|faster|higher|less|slower) than|\bnot (?:to |be )?exceed\w*/,

  acts: {
    stop: /(?<!bus )\b(?:stop(?:s|ping)?|halt(?:ing)?)\b/,
    brake: /\bbrak(?:e|ing)\b/,
    changeGear: /\b(?:(?:chang|shift)(?:e|ing)? (?:of )?gears?|gear[ -]?(?:chang|shift)\w*)\b/,
    overtake: /\bovertak(?:e|ing)\b/,
  },
  otherAct: /\b(?:park(?:ing)?|accelerat\w+|revers(?:e|ing)|proceed|continue)\b/,
  bans: { stop: /\bnon-?stop\b/, overtake: /\bovertaking ban|\bno-overtaking/ },
  stopSpokenOf: /\b(?:stopping|halting|stops)\b/,
  wait: /\ba?wait\b/,

  speedUnit: /km ?\/ ?h|kmh|kph|kilomet(?:re|er)s (?:per|an) hour/,
  speedLead: /speed limit(?: of)?/,
  walkingPace: /walking (?:pace|speed)/,
  otherSpeed: /min(?:imum|\.)? speed|\bwinds?\b|\bgusts?\b/,
  notALimit: /at least|minimum(?: of)?|no(?:t)? (?:less|slower) than|not below/,

  noOtherTraffic: anyOf(
    /\b(?:no|without|free of|clear of) (?:any )?(?:other|oncoming|opposing) (?:traffic|vehicles?|lorries|trucks)/,
    /(?<!not )\b(?:stop|halt|hold|exclude|closed? (?:\w+ ){0,2}to) (?:the |all )?(?:other |oncoming |opposing )?traffic/,
    /\btraffic (?:(?!not)\w+ ){0,3}(?:stopped|halted|held|excluded)/,
  ),
  alone:
    /\balone\b|\bone (?:vehicle )?at a time|\b(?:sole|only) vehicle|\bsingle (?:passage|crossing)/,
  lanes: {
    two: /\b(?:both|two|2) lanes|\bstraddl/,
    oncoming: /\b(?:oncoming|opposite|opposing) (?:lane|carriageway|side)|\bcontraflow/,
    shoulder: /\bshoulder\b/,
    right: anyOf(lane('right'), /\bkeep (?:to the )?right\b/),
    left: anyOf(lane('left'), /\bkeep (?:to the )?left\b/),
    middle: lane('middle|cent(?:re|er)'),
    centre:
      /\b(?:in|along|down|on|to) the (?:middle|cent(?:re|er))\b|\bcent(?:re|er) ?line|\bcentrally/,
  },
  police:
    /\bpolice (?:escort|take|handover|required)|\b(?:escort(?:ed)?|accompanied|hand(?:ed)? ?over) (?:by|to) (?:the )?police|\b(?:for|with|without) (?:the )?police/,
  escort:
    /(?<!police )\b(?:escort|pilot)(?: (?:vehicle|car)s?)? (?:\w+ ){0,2}(?:required|mandatory|from here|in front|behind)|\b(?:private|with(?:out)?(?: an)?) escort/,
  phone: /\b(?:call|phone|telephone|ring(?! road)|notify)\b/,
  lowerLoad:
    /\blower(?:ing)? (?:the )?(?:load|trailer|bed|deck|suspension|height|to\b)|(?<!speed.{0,20})\blowered\b|\breduce (?:the )?(?:\w+ )?height/,
  downTo: /to/,
  gap: /\b(?:gap|distance|spacing|headway)\b|\bkeep(?=.{0,30} (?:behind|from other|apart))/,
  otherGap: /\blateral|\b(?:from|to) the (?:edge|kerb|curb|parapet|barrier|escort)/,
  clearWidth:
    /\b(?:clear|available|usable|lane|road|max\.?|maximum) width|\bwidth (?:limit|restrict|clearance)\w*|\bnarrows\b/,
  clearHeight:
    /\b(?:clear|max\.?|maximum) height|\bheadroom|\bheight (?:limit|restrict)\w*|(?<!width |lateral )\bclearance/,
  show: /\b(?:show|display)/,
  lorry: /\b(?:lorr(?:y|ies)|trucks?|hgvs?)\b/,
  signs: {
    noLorryOvertaking: /\bsign 277\b/,
    noOvertaking: /\bsign 276\b/,
    noEntry: /\bsign 250\b/,
    danger: /\bsign 101\b/,
  },
  categories: {
    bridge: /bridge|viaduct|(?:over|under)pass/,
    escort: /escort|police/,
    lane: /\blanes?\b/,
  },
};
