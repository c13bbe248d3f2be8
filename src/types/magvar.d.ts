declare module 'magvar' {
  export function magvar(latitudeDeg: number, longitudeDeg: number): number;
}
