/** Each step's share of the time that a large build takes. */
const WEIGHTS = {
  survey: 1,
  nodes: 10,
  members: 1,
  ways: 26,
  relations: 1,
  roadNodes: 5,
  findings: 7,
  pieces: 2,
  places: 2,
  roads: 4,
  cells: 27,
  tiles: 1,
  graph: 20,
};

export type Step = keyof typeof WEIGHTS;

const REPORT_EVERY_MS = 15_000;

function duration(ms: number) {
  const minutes = Math.ceil(ms / 60_000);
  return minutes < 100 ? `${minutes} min` : `${(minutes / 60).toFixed(1)} h`;
}

/** Says from time to time how far a build is, and how long the rest will take at its pace. */
export class Progress {
  private readonly startMs = performance.now();
  private readonly shares = new Map<Step, () => number>();
  private readonly timer = setInterval(() => this.report(), REPORT_EVERY_MS);

  constructor(
    private readonly steps: Step[],
    private readonly say: (line: string) => void,
  ) {}

  /** A step that cannot tell how far it is, is taken to keep the pace of those before it. */
  async during<Result>(step: Step, work: (onShare: (share: number) => void) => Promise<Result>) {
    const beginMs = performance.now();
    const expectedMs = (WEIGHTS[step] * (beginMs - this.startMs)) / this.done() || Infinity;
    this.shares.set(step, () => Math.min(0.95, (performance.now() - beginMs) / expectedMs));
    const result = await work((share) => this.shares.set(step, () => share));
    this.shares.set(step, () => 1);
    return result;
  }

  end() {
    clearInterval(this.timer);
  }

  private done() {
    return [...this.shares].reduce((sum, [step, share]) => sum + WEIGHTS[step] * share(), 0);
  }

  private report() {
    const share = this.done() / this.steps.reduce((sum, step) => sum + WEIGHTS[step], 0);
    const leftMs = ((performance.now() - this.startMs) * (1 - share)) / share;
    const left = share > 0.02 ? `, about ${duration(leftMs)} left` : '';
    this.say(`  ${Math.floor(100 * share)} % of the region is built${left}`);
  }
}
