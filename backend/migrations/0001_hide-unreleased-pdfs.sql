UPDATE "documents" SET "pending" = true
WHERE "kind" = 'permit' AND NOT EXISTS (
  SELECT FROM "revisions"
  WHERE "revisions"."permit_id" = "documents"."permit_id"
    AND "revisions"."permit_document_id" = "documents"."id"
);
