/** A record whose id is `<group>~<rest>` belongs to that group, which can be read alone. */
export const GROUP_SEPARATOR = "~";
