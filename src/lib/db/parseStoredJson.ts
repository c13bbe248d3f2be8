import type { z } from 'zod/v3';

/** Returns null, and logs the cause under `label`, if `json` is missing, malformed or not of the schema. */
export function parseStoredJson<Value>(
  label: string,
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  json: string | null,
): Value | null {
  try {
    return schema.parse(JSON.parse(json ?? 'null'));
  } catch (error) {
    console.error(`stored value ${label} is invalid`, error);
    return null;
  }
}
