export function LogListScreen(): null {
  return null;
}
