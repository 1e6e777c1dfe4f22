import * as v from 'valibot';

const positiveNumberSchema = v.pipe(v.string(), v.toNumber(), v.gtValue(0));

const optionsSchema = v.object({
  data: v.optional(v.picklist(['sample', 'edgeCases', 'typical', 'large'])),
  /** Of the `typical` and `large` data. */
  seed: v.optional(v.pipe(positiveNumberSchema, v.integer()), '1'),
  fail: v.optional(
    v.picklist(['open', 'hang', 'newerSchema', 'write', 'export', 'render']),
  ),
  today: v.optional(v.pipe(v.string(), v.isoDate())),
  fontScale: v.optional(positiveNumberSchema, '1'),
  /** `memory` skips IndexedDB, whose cost a phone does not have. */
  storage: v.optional(v.picklist(['persistent', 'memory']), 'persistent'),
});

export type PreviewOptions = v.InferOutput<typeof optionsSchema>;

export function parsePreviewOptions(search: string): PreviewOptions {
  return v.parse(
    optionsSchema,
    Object.fromEntries(new URLSearchParams(search)),
  );
}
