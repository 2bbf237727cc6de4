import {registerAs} from '@nestjs/config';
import {z} from 'zod';

const GIBIBYTE = 1024 ** 3;

const positiveIntegerSchema = z.coerce.number().int().positive();

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  {error: 'Expected an IP address, a CIDR range, loopback, linklocal or uniquelocal'},
);

const environmentSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL'}),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(65_535)).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxySchema))
    .default([]),
  DEVICE_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(1200),
  REGISTRATIONS_PER_MINUTE: positiveIntegerSchema.default(20),
  ACCOUNT_QUOTA_BYTES: positiveIntegerSchema.default(GIBIBYTE),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Environment = z.infer<typeof environmentSchema>;

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export const environmentConfig = registerAs('environment', () => parseEnvironment(process.env));
