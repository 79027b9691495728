import type * as z from 'zod';

/** A missing or invalid setting. Entry points print its message without a stack trace. */
export class ConfigError extends Error {}

/** Parses `settings`, or throws a ConfigError that names each invalid one. It omits values, which can be secrets. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  settings: unknown,
  sourceName: string,
): z.output<Schema> {
  const result = schema.safeParse(settings, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(
    issue => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new ConfigError(
    [`${sourceName} has invalid settings:`, ...lines].join('\n'),
  );
}
