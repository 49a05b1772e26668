const TAKE = { heap: () => Array(1e6).fill(0.5), buffers: () => Buffer.alloc(2 ** 24, 1) };

export default function greedy(wants: 'time' | 'heap' | 'buffers' | 'nothing') {
  const kept = [];
  // 4 GB at most, so that a broken guard fails the test and not the machine.
  while (wants in TAKE && kept.length < 256) kept.push(TAKE[wants]());
  while (wants === 'time');
  return 'done';
}
