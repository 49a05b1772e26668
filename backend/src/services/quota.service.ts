import { and, eq, isNull, sum } from 'drizzle-orm';
import type { Context } from '../context';
import { companies, users } from '../db/schema/accounts';
import { documents, permits } from '../db/schema/permits';
import { ApiError } from '../errors';

const GB = 2 ** 30;

/** The documents of a company's permits, and those that its users added to other companies'. */
async function storedBytes({ db }: Context, companyId: string) {
  const file = { fileKey: documents.fileKey, sizeBytes: documents.sizeBytes };
  // A union counts a file once, however many duplicates of a permit hold it.
  const files = db
    .select(file)
    .from(documents)
    .innerJoin(permits, eq(permits.id, documents.permitId))
    .where(and(eq(permits.companyId, companyId), isNull(documents.personalTo)))
    .union(
      db
        .select(file)
        .from(documents)
        .innerJoin(users, eq(users.id, documents.personalTo))
        .where(eq(users.companyId, companyId)),
    )
    .as('files');
  const [total] = await db.select({ bytes: sum(files.sizeBytes) }).from(files);
  return Number(total?.bytes);
}

export async function requireStorage(context: Context, companyId: string, addedBytes: number) {
  const [company] = await context.db.select().from(companies).where(eq(companies.id, companyId));
  const { storageGb } = company!;
  if ((await storedBytes(context, companyId)) + addedBytes <= storageGb * GB) return;
  throw new ApiError(413, 'storageQuota', `Your company's ${storageGb} GB of storage are used up.`);
}
