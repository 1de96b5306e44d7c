import { spawn } from 'child_process';
import { PROJECT_ROOT } from './environment';

const children = [];

process.on('exit', () => children.forEach(child => child.kill()));
['SIGINT', 'SIGTERM'].forEach(signal =>
  process.on(signal, () => process.exit()),
);

/** Starts a service. This process and all of its services end when any one of them does. */
export const startService = (command, commandArguments, env) => {
  const child = spawn(command, commandArguments, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  child.on('exit', exitCode => process.exit(exitCode ?? 1));
  children.push(child);
};
