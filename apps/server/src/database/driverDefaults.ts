import os from 'node:os';
import pg from 'pg';

// pg reads its default user from $USER, which can be unset.
pg.defaults.user ||= os.userInfo().username;
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);
