import { once } from 'node:events';
import { MessageChannel, type MessagePort } from 'node:worker_threads';
import { doJob, type Job } from './job';
import { outcomeOf, valueOf } from './outcome';

const helperBehind =
  (port: MessagePort) =>
  async (...question: unknown[]) => {
    const { port1, port2 } = new MessageChannel();
    port.postMessage({ question, reply: port2 }, [port2]);
    const [outcome] = await once(port1, 'message');
    port1.close();
    return valueOf(outcome);
  };

export default ({ job, port }: { job: Job; port?: MessagePort }) =>
  outcomeOf(() => doJob(job, port && helperBehind(port)));
