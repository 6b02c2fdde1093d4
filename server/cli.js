#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../package.json' with { type: 'json' };

// Databases and backups are for this user alone, whichever library writes them.
process.umask(0o077);

// Each command is loaded when it is called, which keeps the server's start short.
const program = new Command('owm').description(manifest.description).version(manifest.version);

program
  .option('--settings <file>', 'read settings from a file of NAME=value lines')
  .configureHelp({ showGlobalOptions: true })
  .on('option:settings', (file) => process.loadEnvFile(file));

program
  .command('demo')
  .description('run two made-up councils on this machine alone')
  .option('--reset', 'throw the demo data away and start a fresh week')
  .action(async (options) => (await import('./commands/demo.js')).demo(options));

program
  .command('init')
  .description('make a council, its default roles and its first administrator')
  .requiredOption('--council <name>', "the council's name")
  .requiredOption('--email <address>', "the administrator's e-mail address")
  .requiredOption('--name <name>', "the administrator's full name")
  .requiredOption('--gender <gender>', 'male or female, for titles')
  .option('--time-zone <zone>', "the council's time zone", 'Europe/Paris')
  .option('--currency <code>', "the council's currency", 'EUR')
  .option('--country <code>', "the council's country", 'FR')
  .option('--language <language>', 'en or fr, for role names and mail', 'en')
  .action(async (options) => (await import('./commands/init.js')).init(options));

program
  .command('recover')
  .description('give a council that has lost its administrators a new one')
  .requiredOption('--council <name>', "the council's name or id")
  .requiredOption('--email <address>', "the administrator's e-mail address")
  .option('--name <name>', 'the full name, for someone who is not a member yet')
  .option('--gender <gender>', 'male or female, for someone who is not a member yet')
  .action(async (options) => (await import('./commands/recover.js')).recover(options));

program
  .command('serve')
  .description('run the server')
  .action(async () => (await import('./commands/serve.js')).serve());

program
  .command('backup')
  .description('save the database and the files in a new folder, even while the server runs')
  .argument('<folder>', 'a folder that does not exist yet, or is empty')
  .action(async (folder) => (await import('./commands/backup.js')).backup(folder));

program
  .command('restore')
  .description('verify a backup, and put it in the database and file store of the settings')
  .argument('<folder>', 'a folder made by `owm backup`')
  .option('--check', 'only verify the backup')
  .option('--force', 'set the present data aside, if there is any')
  .action(async (folder, options) =>
    (await import('./commands/restore.js')).restore(folder, options),
  );

program
  .command('copy-to-postgres')
  .description('copy the SQLite database in DATA_DIR to the empty database at DATABASE_URL')
  .action(async () => (await import('./commands/copy-to-postgres.js')).copyToPostgres());

await program.parseAsync().catch((error) => {
  console.error(`owm: ${error.message || error.code}`);
  process.exit(1);
});
