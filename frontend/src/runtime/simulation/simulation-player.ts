import {
  advanceSimulation,
  prepareRoute,
  seekSimulation,
  showIncident,
  startSimulation,
  viewOf,
  type GuidanceOptions,
} from '@otn/guidance';
import { observable } from '@/lib/observable';
import { Narrator, type NarratorOptions } from '@/runtime/trip/narrator';
import { conditionsById, type Plan } from '@/runtime/trip/scene';

export const RATES = [1, 4, 16] as const;
export type Rate = (typeof RATES)[number];

const FRAME_MS = 200;
const SHOWN_ANNOUNCEMENTS = 4;

interface Controls {
  playing: boolean;
  rate: Rate;
  /** The chainages of the latest announcements. */
  announcedAtM: number[];
}

/** Plays a route through the trip's own engine and narrator. It writes no record. */
export function simulationPlayer(
  plan: Plan,
  { voice, wording, ...options }: GuidanceOptions & Pick<NarratorOptions, 'voice' | 'wording'>,
) {
  const route = prepareRoute(plan);
  const conditions = conditionsById(plan);
  let simulation = startSimulation(route, options);
  const view = () => viewOf(route, simulation.guidance, simulation.now);
  const narrator = new Narrator({ voice, wording, view, condition: (id) => conditions.get(id) });
  const scene = observable({ plan, view: view() });
  const controls = observable<Controls>({ playing: false, rate: 1, announcedAtM: [] });
  const control = (change: Partial<Controls>) => controls.set({ ...controls.get(), ...change });
  const isOver = () => simulation.guidance.status === 'finished';
  let frames: ReturnType<typeof setInterval> | undefined;
  let waitsForVoice = false;

  /** While the voice talks the vehicle keeps real time, and it halts where more is to be said. */
  function frame() {
    waitsForVoice &&= voice.isBusy;
    if (waitsForVoice) return;
    const wasBusy = voice.isBusy;
    const untilMs = simulation.now + FRAME_MS * (wasBusy ? 1 : controls.get().rate);
    while (simulation.now < untilMs && !isOver()) {
      const advanced = advanceSimulation(route, simulation, untilMs - simulation.now);
      simulation = advanced.simulation;
      const announced = advanced.events.find(({ type }) => type === 'condition');
      if (announced) {
        const announcedAtM = [...controls.get().announcedAtM, announced.chainageM];
        control({ announcedAtM: announcedAtM.slice(-SHOWN_ANNOUNCEMENTS) });
      }
      if (narrator.narrate(advanced.events)) {
        waitsForVoice = wasBusy || advanced.events.length > 1;
        break;
      }
    }
    scene.set({ plan, view: view() });
    if (isOver()) halt();
  }

  function halt() {
    clearInterval(frames);
    control({ playing: false });
  }

  function seek(chainageM: number) {
    narrator.hush();
    simulation = seekSimulation(route, simulation, chainageM);
    control({ announcedAtM: controls.get().announcedAtM.filter((atM) => atM < chainageM) });
    scene.set({ plan, view: view() });
  }

  function play() {
    if (isOver()) seek(0);
    clearInterval(frames);
    frames = setInterval(frame, FRAME_MS);
    control({ playing: true });
  }

  return {
    lengthM: route.lengthM,
    scene,
    controls,
    play,
    seek,
    /** The voice ends what it is saying. */
    pause: halt,
    close() {
      halt();
      narrator.hush();
    },
    setRate: (rate: Rate) => control({ rate }),
    show(incident: 'deviation' | 'tunnel') {
      play();
      simulation = showIncident(simulation, incident);
    },
  };
}

export type SimulationPlayer = ReturnType<typeof simulationPlayer>;
