import { once } from 'node:events';
import { MessageChannel, type MessagePort } from 'node:worker_threads';
import { doJob, type Job } from './job';
import { outcomeOf, valueOf } from './outcome';

export interface HelperCall {
  name: string;
  question: unknown[];
  reply: MessagePort;
}

const helperBehind =
  (port: MessagePort, name: string) =>
  async (...question: unknown[]) => {
    const { port1, port2 } = new MessageChannel();
    port.postMessage({ name, question, reply: port2 } satisfies HelperCall, [port2]);
    const [outcome] = await once(port1, 'message');
    port1.close();
    return valueOf(outcome);
  };

export default function work(order: { job: Job; helperNames: string[]; port: MessagePort }) {
  const helpers = order.helperNames.map((name) => [name, helperBehind(order.port, name)]);
  return outcomeOf(() => doJob(order.job, Object.fromEntries(helpers)));
}
