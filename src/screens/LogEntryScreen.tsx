export function LogEntryScreen(): null {
  return null;
}
