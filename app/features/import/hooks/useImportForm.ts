import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useStack } from '@/app/navigation/routes';
import { useLeaveGuard } from '@/app/navigation/useLeaveGuard';
import { afterPaint } from '@/components/ui/afterPaint';
import { titleSchema } from '@/core/music/schema';
import type { Music, PartChoice, Piece } from '@/core/music/types';
import { suggestedChoices } from '@/core/musicxml/choices';
import { hasEdits, importedMusic } from '@/core/musicxml/source';
import type { ReadScore } from '@/core/musicxml/types';
import { addPiece, saveMusic } from '@/store/library';
import { ask, showError, showMessage } from '@/store/messages';

const formSchema = z.object({ title: titleSchema, choices: z.custom<PartChoice[]>() });

type Values = z.infer<typeof formSchema>;

interface ImportForm {
  form: UseFormReturn<Values>;
  /** Saves the piece and opens it in the Editor. */
  save: () => void;
}

/** The piece's id, or null when the user would rather keep their edits. */
async function store(music: Music, replaced: Piece | null): Promise<string | null> {
  if (!replaced) return (await addPiece(music)).id;
  const mayOverwrite =
    !hasEdits(replaced) ||
    (await ask({
      title: 'Overwrite your edits?',
      message: `“${replaced.title}” has changes that were made in Tapoff. The file's notes take their place.`,
      confirmLabel: 'Overwrite',
      cancelLabel: 'Keep my edits',
      destructive: true,
    }));
  if (!mayOverwrite) return null;
  await saveMusic(replaced.id, music);
  return replaced.id;
}

export function useImportForm(score: ReadScore, replaced: Piece | null): ImportForm {
  const stack = useStack();
  const [savedId, setSavedId] = useState<string | null>(null);
  const form = useForm<Values>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      title: replaced?.title ?? score.title,
      choices: suggestedChoices(score, replaced),
    },
  });

  useLeaveGuard(form.formState.isDirty && savedId === null);
  // In an effect, so that the guard is off before the screen leaves.
  useEffect(() => {
    if (savedId !== null) stack.replace('Editor', { pieceId: savedId });
  }, [savedId, stack]);

  const save = form.handleSubmit(
    ({ title, choices }) =>
      afterPaint()
        .then(() => store({ ...importedMusic(score, choices, replaced), title }, replaced))
        .then(setSavedId, showError),
    // The title field may have scrolled out of view.
    ({ title }) => title?.message && showMessage(title.message),
  );
  return { form, save };
}
