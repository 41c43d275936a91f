import { parseArgs } from 'node:util';
import { loadConfig } from '../core/config.js';
import { describeFailure } from '../core/errors.js';
import { createLogger } from '../core/logger.js';
import { openDependencies } from '../dependencies.js';
import { importSalesCommand } from './commands/importSales.js';
import { createPairingCodeCommand, resetPasswordCommand } from './commands/members.js';
import { createWorkspaceCommand, listWorkspacesCommand } from './commands/workspaces.js';

const COMMANDS = [
  createWorkspaceCommand,
  listWorkspacesCommand,
  importSalesCommand,
  createPairingCodeCommand,
  resetPasswordCommand,
];
const USAGE_EXIT_CODE = 2;

function formatUsage(commands) {
  const lines = commands.map(({ name, usage }) => `  ${usage.startsWith(name) ? usage : `${name} ${usage}`}`);
  return ['Usage: npm run -s admin -- <command> [--json]', '', ...lines].join('\n');
}

function formatResult(result) {
  return Object.entries(result)
    .map(([key, value]) =>
      Array.isArray(value)
        ? [`${key}:`, ...value.map((item) => `  ${Object.values(item).join('  ')}`)].join('\n')
        : `${key}: ${value}`,
    )
    .join('\n');
}

function parseCommandArguments({ options, requiredOptions = [], positionalCount = 0 }, args) {
  const parsed = parseArgs({ args, options: { ...options, json: { type: 'boolean' } }, allowPositionals: true });
  const missingOption = requiredOptions.find((name) => !parsed.values[name]);
  if (missingOption) throw new Error(`--${missingOption} is required`);
  if (parsed.positionals.length !== positionalCount) {
    throw new Error(`expected ${positionalCount} positional arguments; received ${parsed.positionals.length}`);
  }
  return parsed;
}

async function runCommand(command, commandArguments) {
  const logger = createLogger({ level: 'error', destination: process.stderr });
  const { dependencies, closeDependencies } = await openDependencies({ config: loadConfig(process.env), logger });
  try {
    const result = await command.run(commandArguments, dependencies);
    return commandArguments.values.json ? JSON.stringify(result) : formatResult(result);
  } finally {
    await closeDependencies();
  }
}

/** Returns `{ exitCode, output }`. */
async function runCommandLine([commandName, ...args]) {
  const command = COMMANDS.find(({ name }) => name === commandName);
  const usage = formatUsage(command ? [command] : COMMANDS);
  if ([commandName, ...args].includes('--help')) return { exitCode: 0, output: usage };
  let commandArguments;
  try {
    if (!command) throw new Error(commandName ? `unknown command ${commandName}` : 'a command is required');
    commandArguments = parseCommandArguments(command, args);
  } catch (error) {
    return { exitCode: USAGE_EXIT_CODE, output: `Error: ${error.message}\n\n${usage}` };
  }
  try {
    return { exitCode: 0, output: await runCommand(command, commandArguments) };
  } catch (error) {
    return { exitCode: 1, output: `Error: ${describeFailure(error)}` };
  }
}

const { exitCode, output } = await runCommandLine(process.argv.slice(2));
(exitCode === 0 ? process.stdout : process.stderr).write(`${output}\n`, () => process.exit(exitCode));
