import {z} from 'zod';
import {pageOf, timePageQuery} from '../../http/paging.js';
import {
  REPORT_STATUSES,
  newReportSchema,
  oneOf,
  resolutionSchema,
} from '../../rules.js';
import {personSchema} from '../accounts/schemas.js';
import {photoSchema} from '../media/photos.js';
import {inExport} from './inExport.js';
import {listQueue} from './queue.js';
import {
  fileReport,
  findReport,
  forgetAccount,
  resolveReport,
} from './reports.js';

const reportSchema = z
  .object({
    id: z.string(),
    reporterId: z
      .string()
      .nullable()
      .describe('Null once that account is deleted'),
    postId: z.string().nullable(),
    commentId: z.string().nullable(),
    userId: z.string().nullable(),
    aiMessageId: z.string().nullable(),
    reason: z.string(),
    details: z.string().nullable(),
    status: z.enum(REPORT_STATUSES),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'Report'});

const shownSchema = z.object({
  name: z.string().nullable().describe('Of a profile, its name and handle'),
  text: z.string().describe('Of a profile, its bio and region'),
  photos: z.array(photoSchema),
  link: z.string().nullable(),
});

const queuedReportSchema = reportSchema
  .extend({
    listedAt: z.iso
      .datetime()
      .describe('When it was filed or, once resolved, resolved'),
    reporter: personSchema.nullable(),
    reported: shownSchema
      .nullable()
      .describe('As it was when reported. Null once resolved'),
    content: shownSchema.extend({
      author: personSchema.nullable().describe('Null for an adviser’s reply'),
      hidden: z.boolean(),
      edited: z.boolean().describe('It differs from `reported`'),
      deleted: z.boolean().describe('Its text and photos are then empty'),
    }),
  })
  .meta({id: 'QueuedReport'});

const routes = [
  {
    method: 'POST',
    path: '/reports',
    summary: 'Report a post, comment, profile or adviser’s reply',
    creates: ({db}, id) => findReport(db, id),
    body: newReportSchema,
    response: reportSchema,
    handle: ({db, viewer, body}) => fileReport(db, viewer.id, body),
  },
  {
    method: 'GET',
    path: '/reports',
    summary: 'Open or resolved reports with their content, latest first',
    access: 'moderator',
    query: timePageQuery.extend({
      status: oneOf(REPORT_STATUSES).default('open'),
    }),
    response: pageOf(queuedReportSchema),
    handle: ({db, query}) => listQueue(db, query),
  },
  {
    method: 'POST',
    path: '/reports/:id/resolve',
    summary: 'Resolve a report, and hide or restore its content',
    access: 'moderator',
    body: resolutionSchema,
    response: queuedReportSchema,
    handle: ({db, services, viewer, params, body}) =>
      resolveReport(db, services.features, viewer.id, params.id, body),
  },
];

export const moderation = {routes, inExport, onAccountDeleted: forgetAccount};
