export { authText as auth } from './auth';
export { commonText as common } from './common';
export { errorText as errors } from './errors';
export { inboxText as inbox } from './inbox';
export { profileText as profile } from './profile';
