import {
  nextStepAt,
  prepareRoute,
  seekSimulation,
  showIncident,
  startSimulation,
  stepSimulation,
  viewOf,
  type GuidanceOptions,
} from '@otn/guidance';
import { Narrator, type NarratorOptions } from '@otn/voice';
import { observable } from '@/lib/observable';
import type { Plan } from '@/runtime/trip/scene';

export const RATES = [1, 4, 16] as const;
export type Rate = (typeof RATES)[number];

const FRAME_MS = 200;
/** A page that was asleep goes on where it was. */
const LONGEST_FRAME_MS = 2_000;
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
  let simulation = startSimulation(route, options);
  const view = () => viewOf(route, simulation.guidance, simulation.now);
  const newNarrator = () => new Narrator({ route, voice, wording, view, mode: options.mode });
  let narrator = newNarrator();
  const scene = observable({ plan, view: view() });
  const controls = observable<Controls>({ playing: false, rate: 1, announcedAtM: [] });
  const control = (change: Partial<Controls>) => controls.set({ ...controls.get(), ...change });
  const isOver = () => simulation.guidance.status === 'finished';
  let frames: ReturnType<typeof setInterval> | undefined;
  let framedAtMs = 0;

  function step() {
    const { events, ...stepped } = stepSimulation(route, simulation);
    simulation = stepped.simulation;
    narrator.narrate(events);
    const announced = events.find(({ type }) => type === 'condition');
    if (!announced) return;
    const announcedAtM = [...controls.get().announcedAtM, announced.chainageM];
    control({ announcedAtM: announcedAtM.slice(-SHOWN_ANNOUNCEMENTS) });
  }

  /** The vehicle never waits for the voice. Only the silences are driven faster than real time. */
  function frame() {
    let leftMs = Math.min(LONGEST_FRAME_MS, Math.max(0, Date.now() - framedAtMs));
    framedAtMs = Date.now();
    while (!isOver()) {
      const rate = voice.isBusy ? 1 : controls.get().rate;
      const untilStepMs = (nextStepAt(simulation) - simulation.now) / rate;
      if (untilStepMs > leftMs) {
        simulation = { ...simulation, now: simulation.now + leftMs * rate };
        break;
      }
      leftMs -= untilStepMs;
      step();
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
    narrator = newNarrator();
    control({ announcedAtM: controls.get().announcedAtM.filter((atM) => atM < chainageM) });
    scene.set({ plan, view: view() });
  }

  function play() {
    if (isOver()) seek(0);
    clearInterval(frames);
    framedAtMs = Date.now();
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
