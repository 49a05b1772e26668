export type { Hearing, NarratorOptions } from './narrator/context';
export { ConvoyNews, doingOf, isAstray, NEWS_FOR_MS } from './narrator/convoy-news';
export { Narrator } from './narrator/narrator';
export { inTurn, type Delivery, type Phrase } from './queue/message';
export { VoiceQueue, type Speaker } from './queue/voice-queue';
export { baseLanguage } from './wording/abbreviations';
export { wordingFor, type Wording } from './wording/wording';
