/** Returns `seconds` rounded to whole minutes. Sum the seconds first, and round once. */
export function toMinutes(seconds: number): number {
  return Math.round(seconds / 60);
}

/** Returns "1 pounce" or "2 pounces". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${count === 1 ? noun : `${noun}s`}`;
}

/** Returns "40 s" below one minute, else "18 min". */
export function formatDuration(seconds: number): string {
  return seconds < 60 ? `${seconds} s` : `${toMinutes(seconds)} min`;
}

/** Returns "112 m" below one kilometre, else "1.2 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000 ? `${roundedM} m` : `${(roundedM / 1000).toFixed(1)} km`;
}
