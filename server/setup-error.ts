/** A problem that the operator can fix. The command line prints its message without a stack. */
export class SetupError extends Error {
  override name = "SetupError";
}

export class DataDirInUse extends SetupError {}
