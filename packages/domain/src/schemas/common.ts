import { z } from 'zod';
import { type ErrorCode, errorMessages } from '../errors';
import { limits } from '../limits';
import { cleanText, countCharacters, parsePhone } from '../typed-input';

/** An issue's message is an error code, so that the API and the forms word it alike. */
export const code = (error: ErrorCode): { error: ErrorCode } => ({ error });

export const errorCodeSchema = z.enum(Object.keys(errorMessages) as ErrorCode[]);
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.string().meta({ format: 'date-time' });
export const halalasSchema = z.int();
export const okSchema = z.object({ ok: z.literal(true) });

export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => /^2\d{3}-/.test(value), { ...code('out_of_range'), abort: true })
  .overwrite((value) => new Date(value).toISOString());

export const wholeNumber = (min: number, max: number, error: ErrorCode = 'out_of_range'): z.ZodInt =>
  z.int(code(error)).min(min, code(error)).max(max, code(error));

export const text = (max: number, tooLong: ErrorCode = 'text_too_long'): z.ZodString =>
  z
    .string()
    .overwrite(cleanText)
    // One character can be built from any number of marks, so the stored size is bounded too.
    .refine((value) => value.length <= max * 16 && countCharacters(value) <= max, code(tooLong))
    .meta({ description: `At most ${max} characters` });

const isWithinDepth = (value: unknown, depth: number): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (depth > 0 && Object.values(value).every((part) => isWithinDepth(part, depth - 1)));

/** JSON that is passed on unread. Without a bound on its depth, writing it out again could overflow the stack. */
export const opaqueSchema = z.unknown().refine((value) => isWithinDepth(value, 10), 'Nested too deeply');

export const nameSchema = text(limits.name, 'name_too_long').min(1, code('required'));
export const reasonSchema = text(limits.reason, 'reason_too_long');
export const photoKeySchema = text(100)
  .nullable()
  .overwrite((key) => key || null);
export const namesShape = { nameAr: nameSchema, nameEn: nameSchema };

export const phoneSchema = z
  .string(code('phone_invalid'))
  .overwrite((value) => parsePhone(value) ?? '')
  .min(1, code('phone_invalid'));

export const pointShape = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };
export const pointSchema = z.object(pointShape);
export type Point = z.infer<typeof pointSchema>;

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .overwrite((asked) => Math.min(asked, limits.page))
    .default(20)
    .describe(`A page holds at most ${limits.page}, however many are asked for`),
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;
export const nextCursorShape = { nextCursor: z.string().nullable() };

export const problemSchema = z.object({
  code: errorCodeSchema,
  lineIndex: z.int().optional(),
  optionGroupId: z.string().optional(),
  optionId: z.string().optional(),
  participantId: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

export const errorBodySchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    field: z.string().optional(),
    problems: z.array(problemSchema).optional(),
    total: halalasSchema.optional().describe("With total_changed: the server's total"),
    balanceHalalas: halalasSchema.optional().describe('With balance_remains'),
    status: z.string().optional().describe("With status_conflict: the order's current status"),
    retryAt: instantSchema.optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
