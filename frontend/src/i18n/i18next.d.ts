import 'i18next';
import type papers from '@otn/domain/locales/papers/en.json';
import type app from '@/locales/en';
import type checking from '@/locales/en/checking.json';
import type editor from '@/locales/en/editor.json';
import type office from '@/locales/en/office.json';
import type ruleEditor from '@/locales/en/ruleEditor.json';
import type words from '@/locales/en/words.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof app & {
      office: typeof office;
      papers: typeof papers;
      editor: typeof editor;
      checking: typeof checking;
      words: typeof words;
      ruleEditor: typeof ruleEditor;
    };
  }
}
