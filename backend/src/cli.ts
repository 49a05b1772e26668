import { buildApp } from './app';
import { readConfig } from './config';
import { openStandIn } from './stand-in';

const config = { ...readConfig(process.env), host: '127.0.0.1' };
const { context } = await openStandIn(config, console.log);
console.log(`Listening on ${await buildApp(context).listen(config)}`);
