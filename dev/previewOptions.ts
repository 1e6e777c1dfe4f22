import { z } from 'zod/v3';

const optionsSchema = z.object({
  data: z.enum(['sample', 'edgeCases', 'typical', 'large']).optional(),
  /** Of the `typical` and `large` data. */
  seed: z.coerce.number().int().positive().default(1),
  fail: z
    .enum(['open', 'hang', 'newerSchema', 'write', 'export', 'render'])
    .optional(),
  today: z.string().date().optional(),
  fontScale: z.coerce.number().positive().default(1),
  /** `memory` skips IndexedDB, whose cost a phone does not have. */
  storage: z.enum(['persistent', 'memory']).default('persistent'),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

export function parsePreviewOptions(search: string): PreviewOptions {
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(search)));
}
