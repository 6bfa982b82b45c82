// ─── Test support: the running stack's settings; import it first ─────────────

import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { STACK_FOLDER } from './folders';

Object.assign(process.env, parseEnv(readFileSync(`${STACK_FOLDER}/settings.env`, 'utf8')));
