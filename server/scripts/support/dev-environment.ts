import {join} from 'node:path';
import dotenv from 'dotenv';

export const SERVER_DIRECTORY = join(__dirname, '..', '..');

/** Takes each variable from the environment, else from `.env`, else from `.env.example`. */
export function readDevVariables(): NodeJS.ProcessEnv {
  const {parsed} = dotenv.config({
    path: [join(SERVER_DIRECTORY, '.env'), join(SERVER_DIRECTORY, '.env.example')],
    processEnv: {},
    quiet: true,
  });
  return {...parsed, ...process.env};
}
