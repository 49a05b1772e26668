import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Set by `npm run test:cluster`, which starts both servers on loopback. */
const { TEST_POSTGRES_URL, TEST_S3_URL, TEST_S3_SECRET } = process.env;

export const hasCluster = Boolean(TEST_POSTGRES_URL);

/** The settings for a database and a bucket that nothing else uses. */
export async function freshClusterSettings() {
  const name = `test${randomBytes(6).toString('hex')}`;
  const admin = new pg.Client(`${TEST_POSTGRES_URL}/postgres`);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return {
    DATABASE_URL: `${TEST_POSTGRES_URL}/${name}`,
    S3_ENDPOINT: TEST_S3_URL!,
    S3_BUCKET: name,
    S3_ACCESS_KEY: 'test',
    S3_SECRET_KEY: TEST_S3_SECRET!,
  };
}
