const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export function getGreeting(time: number): string {
  const hour = new Date(time).getHours();
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'Good evening';
  return hour < AFTERNOON_START_HOUR ? 'Good morning' : 'Good afternoon';
}
