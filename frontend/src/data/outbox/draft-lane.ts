/** A phone has no editor, and so no edits of drafts to send. */
export async function sendDrafts() {}
