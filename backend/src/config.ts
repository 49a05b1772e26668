import { resolve } from 'node:path';
import * as z from 'zod';

const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    DATA_DIR: z.string().default('data'),
    REGION: z.string().optional(),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
    S3_BUCKET: z.string().optional(),
    S3_ACCESS_KEY: z.string().optional(),
    S3_SECRET_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    VALHALLA_URL: z.url({ protocol: /^https?$/ }).optional(),
    TILES_FILE: z.string().optional(),
    TRUST_PROXY: list.optional(),
    CORS_ORIGINS: list.optional(),
    RATE_LIMIT: z.coerce.number().int().positive().default(12_000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  })
  .refine(
    (env) =>
      new Set([env.S3_ENDPOINT, env.S3_BUCKET, env.S3_ACCESS_KEY, env.S3_SECRET_KEY].map(Boolean))
        .size === 1,
    'Set all of S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY and S3_SECRET_KEY, or none.',
  );

export function readConfig(environment: NodeJS.ProcessEnv) {
  const filled = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = environmentSchema.safeParse(Object.fromEntries(filled));
  if (!parsed.success) throw new Error(`A setting is wrong.\n${z.prettifyError(parsed.error)}`);
  const env = parsed.data;
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    s3: env.S3_ENDPOINT
      ? {
          endpoint: env.S3_ENDPOINT,
          region: env.S3_REGION,
          bucket: env.S3_BUCKET!,
          accessKeyId: env.S3_ACCESS_KEY!,
          secretAccessKey: env.S3_SECRET_KEY!,
        }
      : undefined,
    region: { source: env.REGION, valhallaUrl: env.VALHALLA_URL, tilesFile: env.TILES_FILE },
    trustedProxies: env.TRUST_PROXY,
    corsOrigins: env.CORS_ORIGINS,
    requestsPerMinute: env.RATE_LIMIT,
    logLevel: env.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof readConfig>;
