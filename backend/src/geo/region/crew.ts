import { Piscina } from 'piscina';
import { threadExecArgv, threadFile } from '../../workers/launch';
import type * as jobs from './build.task';

type Jobs = typeof jobs;
type Input<Name extends keyof Jobs> = Parameters<Jobs[Name]>[0];
type Output<Name extends keyof Jobs> = Awaited<ReturnType<Jobs[Name]>>;

/** The threads that do a build's jobs. */
export class Crew {
  private readonly pool?: Piscina;

  /** A tiny build's jobs run in this thread. */
  constructor(
    private readonly threads: number,
    isTiny: boolean,
  ) {
    if (isTiny) return;
    this.pool = new Piscina({
      filename: threadFile('geo/region/build.task'),
      execArgv: threadExecArgv,
      minThreads: threads,
      maxThreads: threads,
      // Far above what one slice or cell needs, but garbage is collected sooner under a limit.
      resourceLimits: { maxOldGenerationSizeMb: 1024 },
    });
  }

  async run<Name extends keyof Jobs>(name: Name, input: Input<Name>): Promise<Output<Name>> {
    if (this.pool) return this.pool.run(input, { name });
    return (await import('./build.task'))[name](input as never) as Output<Name>;
  }

  /**
   * Runs a job for each input, and hands over the outputs in that order, so that a build gives
   * the same files on any machine. Only a few outputs wait at a time.
   */
  async each<Name extends keyof Jobs>(
    name: Name,
    inputs: Input<Name>[],
    take: (output: Output<Name>) => void,
    onShare: (share: number) => void,
  ) {
    const running: Promise<Output<Name>>[] = [];
    for (let taken = 0; taken < inputs.length; taken++) {
      while (running.length < 3 * this.threads && taken + running.length < inputs.length) {
        const output = this.run(name, inputs[taken + running.length]!);
        // It is awaited in its turn, unless an earlier one has failed.
        output.catch(() => {});
        running.push(output);
      }
      take(await running.shift()!);
      onShare((taken + 1) / inputs.length);
    }
  }

  async dismiss() {
    await this.pool?.destroy();
  }
}
