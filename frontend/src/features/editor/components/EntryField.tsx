import { useState } from 'react';
import { flushSync } from 'react-dom';
import { TextField } from '@/components/ui';
import type { TextFieldProps } from '@/components/ui/TextField';
import { awaitEntry } from '../services/refused-entry';

interface EntryFieldProps extends TextFieldProps {
  value: string;
  /** Takes what was typed, or returns why it cannot. */
  take: (text: string) => string | undefined | Promise<string | undefined>;
}

/** A field that is read once it is left, so that the "1" of a refused "1.000" is never in force. */
export function EntryField({ value, take, ...field }: EntryFieldProps) {
  const [typed, setTyped] = useState<{ text: string; over: string; problem?: string }>();
  if (typed && typed.over !== value) setTyped(undefined);
  return (
    <TextField
      selectTextOnFocus
      {...field}
      {...{ dataSet: { entry: true } }}
      value={typed?.text ?? value}
      error={typed?.problem}
      onChangeText={(text) => setTyped({ text, over: value })}
      // Enter leaves the field too, and has a refused entry judged again.
      onSubmitEditing={() => setTyped((now) => now && { ...now, problem: undefined })}
      onBlur={() => {
        if (!typed || typed.problem) return;
        const settle = (problem?: string) =>
          setTyped((now) => (now !== typed ? now : problem ? { ...typed, problem } : undefined));
        // A refusal that needs no server is shown before the press that left the field lands.
        const answer = take(typed.text.trim());
        if (answer instanceof Promise)
          awaitEntry(answer.then((problem) => flushSync(() => settle(problem))));
        else settle(answer);
      }}
    />
  );
}
