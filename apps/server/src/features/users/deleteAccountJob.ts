import { idSchema } from '@escape-room/contract';
import * as z from 'zod';
import { defineJob } from '../../jobs/job';

/** Does what DELETE /me does, for a user who has confirmed it through a mailed link. */
export const deleteAccountJob = defineJob('delete_account', z.object({ userId: idSchema }));
