export interface JsonNode {
  /** The keys that lead from the root to `value`. */
  path: string[];
  value: unknown;
}

/** Every value nested in `root`, at any depth. */
export function listNodes(root: unknown, rootPath: string[] = []): JsonNode[] {
  if (!(root instanceof Object)) return [];
  return Object.entries(root)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => {
      const path = [...rootPath, key];
      return [{ path, value }, ...listNodes(value, path)];
    });
}

/** A copy of `root` with `value` at `path`. It equals `root` if the parent of `path` is missing. */
export function replaceNode<T>(root: T, { path, value }: JsonNode): T {
  const [key, ...childPath] = path;
  if (key === undefined) return value as T;
  if (!(root instanceof Object)) return root;
  const copy = Array.isArray(root) ? [...root] : { ...root };
  copy[key] = replaceNode(root[key], { path: childPath, value });
  return copy as T;
}
