import 'i18next';
import type app from '@/locales/en';
import type editor from '@/locales/en/editor.json';
import type office from '@/locales/en/office.json';
import type ruleEditor from '@/locales/en/ruleEditor.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof app & {
      office: typeof office;
      editor: typeof editor;
      ruleEditor: typeof ruleEditor;
    };
  }
}
