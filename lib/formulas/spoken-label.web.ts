/** A browser reads each formula's own label in its place. */
export function spokenLabel(): undefined {}
