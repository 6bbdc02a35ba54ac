import {z} from 'zod';
import {sql} from '../../db/sql.js';

const routes = [
  {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while the server and its database are up',
    access: 'anyone',
    response: z.object({status: z.literal('ok')}),
    handle: ({db}) => db.one(sql`select 'ok' as status`),
  },
];

export const health = {routes};
