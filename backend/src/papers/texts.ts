import csRules from '@otn/domain/locales/cs.json' with { type: 'json' };
import deRules from '@otn/domain/locales/de.json' with { type: 'json' };
import enRules from '@otn/domain/locales/en.json' with { type: 'json' };
import esRules from '@otn/domain/locales/es.json' with { type: 'json' };
import frRules from '@otn/domain/locales/fr.json' with { type: 'json' };
import huRules from '@otn/domain/locales/hu.json' with { type: 'json' };
import itRules from '@otn/domain/locales/it.json' with { type: 'json' };
import ltRules from '@otn/domain/locales/lt.json' with { type: 'json' };
import nlRules from '@otn/domain/locales/nl.json' with { type: 'json' };
import plRules from '@otn/domain/locales/pl.json' with { type: 'json' };
import roRules from '@otn/domain/locales/ro.json' with { type: 'json' };
import ukRules from '@otn/domain/locales/uk.json' with { type: 'json' };
import cs from '@otn/domain/locales/papers/cs.json' with { type: 'json' };
import de from '@otn/domain/locales/papers/de.json' with { type: 'json' };
import en from '@otn/domain/locales/papers/en.json' with { type: 'json' };
import es from '@otn/domain/locales/papers/es.json' with { type: 'json' };
import fr from '@otn/domain/locales/papers/fr.json' with { type: 'json' };
import hu from '@otn/domain/locales/papers/hu.json' with { type: 'json' };
import it from '@otn/domain/locales/papers/it.json' with { type: 'json' };
import lt from '@otn/domain/locales/papers/lt.json' with { type: 'json' };
import nl from '@otn/domain/locales/papers/nl.json' with { type: 'json' };
import pl from '@otn/domain/locales/papers/pl.json' with { type: 'json' };
import ro from '@otn/domain/locales/papers/ro.json' with { type: 'json' };
import uk from '@otn/domain/locales/papers/uk.json' with { type: 'json' };

export const ENGLISH = { ...en, rules: enRules };

export const TEXTS = new Map<string, object>([
  ['cs', { ...cs, rules: csRules }],
  ['de', { ...de, rules: deRules }],
  ['en', ENGLISH],
  ['es', { ...es, rules: esRules }],
  ['fr', { ...fr, rules: frRules }],
  ['hu', { ...hu, rules: huRules }],
  ['it', { ...it, rules: itRules }],
  ['lt', { ...lt, rules: ltRules }],
  ['nl', { ...nl, rules: nlRules }],
  ['pl', { ...pl, rules: plRules }],
  ['ro', { ...ro, rules: roRules }],
  ['uk', { ...uk, rules: ukRules }],
]);
