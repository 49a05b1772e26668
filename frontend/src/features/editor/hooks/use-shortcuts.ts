import { removeVia } from '@otn/domain';
import { useHotkeys } from 'react-hotkeys-hook';
import { returnToRefusedEntry } from '../services/refused-entry';
import type { Editor } from './use-editor';

export function useShortcuts({ session, conditions, routing, step, via, selected }: Editor) {
  // By letter, since Z and Y change places on a German keyboard. A field keeps its own undo.
  const byLetter = { preventDefault: true, useKey: true };
  // A dialog has keys of its own.
  const ignoreEventWhen = () => !!document.querySelector('[aria-modal=true]');
  useHotkeys('mod+z', session.undo, { ...byLetter, ignoreEventWhen });
  useHotkeys('mod+y, mod+shift+z', session.redo, { ...byLetter, ignoreEventWhen });
  useHotkeys('mod+s', () => void session.save(), {
    ...byLetter,
    enableOnFormTags: true,
    eventListenerOptions: { capture: true },
  });
  useHotkeys('escape', () => conditions.setAim(undefined), { ignoreEventWhen });
  useHotkeys(
    'delete, backspace',
    ({ key }) => {
      if (returnToRefusedEntry()) return;
      if (step === 'route' && via >= 0)
        void routing.change((route, pen) => removeVia(route, via, pen));
      // Enter leaves a field, and Backspace is then still meant for its text.
      if (step === 'conditions' && selected && key === 'Delete') conditions.remove(selected.id);
    },
    { ignoreEventWhen },
  );
}
