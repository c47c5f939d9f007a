import { z } from 'zod';

import { reportReason } from '../../db/tables/moderation.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idSchema, instantInputSchema, instantSchema } from '../../http/schemas.ts';
import { mediaRefSchema } from '../media/index.ts';

const reasonSchema = z.enum(reportReason.enumValues).meta({ id: 'ReportReason' });

export const reportInputSchema = z.object({ reason: reasonSchema }).meta({ id: 'ReportInput' });
export type ReportInput = z.infer<typeof reportInputSchema>;

const reportSchema = z
  .object({
    id: idSchema,
    reason: reasonSchema,
    reporterName: z.string(),
    senderName: z.string(),
    eventTitle: z.string(),
    messageText: z.string(),
    media: z.union([mediaRefSchema, z.null()]),
    createdAt: instantSchema,
  })
  .meta({ id: 'MessageReport' });
export type Report = z.infer<typeof reportSchema>;

export const reportPageSchema = createPageSchema(reportSchema, 'MessageReportPage');

export const reportCursorSchema = z.object({ createdAt: instantInputSchema, id: idSchema });
export type ReportCursor = z.infer<typeof reportCursorSchema>;

export const resolutionSchema = z
  .object({ status: z.enum(['dismissed', 'messageRemoved']) })
  .meta({ id: 'ReportResolution' });
export type Resolution = z.infer<typeof resolutionSchema>;
