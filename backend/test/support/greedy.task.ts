export default function greedy(wants: 'time' | 'memory' | 'nothing') {
  const kept = [];
  while (wants !== 'nothing') if (wants === 'memory') kept.push(Array(1e6).fill(0.5));
  return 'done';
}
