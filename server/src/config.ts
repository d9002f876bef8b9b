import { z } from 'zod';

const commaSeparatedSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  JWT_SECRET: z.string().min(32, 'must have 32 characters or more'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  CORS_ORIGINS: commaSeparatedSchema.default([]),
  TRUST_PROXY: z.union([z.stringbool(), commaSeparatedSchema]).default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  APP_INSTALL_URL: z.url({ protocol: /^https?$/ }).optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;

/** Parses the settings. An empty value counts as unset. The error names every missing or invalid setting. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(settings, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`invalid settings: ${problems.join('; ')}`);
}
