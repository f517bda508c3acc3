/** Keys by prefix, for prefixes that end in "/" or "~". A branch is sorted out when it is first asked for. */
export class KeyTree {
  private readonly keys = new Set<string>();
  private branches?: Map<string, KeyTree>;

  /** `depth` is the length of the prefix that all these keys share. */
  constructor(private readonly depth = 0) {}

  add(key: string): void {
    this.keys.add(key);
    this.branchFor(key)?.add(key);
  }

  delete(key: string): void {
    this.keys.delete(key);
    this.branchFor(key)?.delete(key);
  }

  under(prefix: string): string[] {
    if (prefix.length === this.depth) return [...this.keys];
    if (!this.branches) {
      this.branches = new Map();
      for (const key of this.keys) this.branchFor(key)?.add(key);
    }
    return this.branchFor(prefix)?.under(prefix) ?? [];
  }

  private branchFor(key: string): KeyTree | undefined {
    if (!this.branches) return undefined;
    const rest = key.slice(this.depth);
    const segment = rest.slice(0, rest.search(/[/~]/) + 1);
    if (!segment) return undefined;
    const branch =
      this.branches.get(segment) ?? new KeyTree(this.depth + segment.length);
    this.branches.set(segment, branch);
    return branch;
  }
}
