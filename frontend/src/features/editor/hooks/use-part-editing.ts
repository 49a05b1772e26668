import { addPart, movePart, removePart, type PartHead } from '@otn/domain';
import { randomUUID } from 'expo-crypto';
import { useEditor } from './use-editor';

export function usePartEditing() {
  const { session, part, goToPart } = useEditor();
  return {
    add() {
      const id = randomUUID();
      session.edit((draft) => addPart(draft, id));
      goToPart(id);
    },
    set: <Field extends keyof PartHead>(id: string, field: Field, value: PartHead[Field]) =>
      session.edit(
        (draft) => ({
          ...draft,
          parts: draft.parts.map((each) => (each.id === id ? { ...each, [field]: value } : each)),
        }),
        `${id} ${field}`,
      ),
    move: (id: string, toIndex: number) => session.edit((draft) => movePart(draft, id, toIndex)),
    remove(id: string) {
      session.edit((draft) => removePart(draft, id));
      if (id === part.id) goToPart(session.getState().draft.parts[0]!.id);
    },
  };
}
