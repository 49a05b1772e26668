import { PartChoice } from '@/features/permits';
import { useShownPermit } from '../hooks/use-shown-permit';

/** Heads the tabs that differ from part to part. They all show the same one. */
export function ShownPart() {
  const { parts, partId, showPart } = useShownPermit();
  return <PartChoice parts={parts} partId={partId} onChange={showPart} />;
}
