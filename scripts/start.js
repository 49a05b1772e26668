// Installs and builds what is missing, then becomes the server's command with the given arguments.
import { buildServer, buildWeb, install } from './prepare.js';

install();
buildServer();
buildWeb();
await import(import.meta.resolve('../dist/server/cli.js'));
