// 1.5 has no types, and 1.6 crashes on Node 20.
declare module "fs-native-extensions" {
  export function tryLock(fd: number): boolean;
}
