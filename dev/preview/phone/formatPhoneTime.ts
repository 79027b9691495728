export function formatPhoneTime(now: Date): string {
  return now.toLocaleTimeString('en-GB', {timeStyle: 'short'});
}
