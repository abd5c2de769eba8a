/** Whether two plain values would be stored alike. */
export function same(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** The fields of `next` that differ from `before`. Without `before`, all of them. */
export function changedFields<Fields extends object>(before: Fields | undefined, next: Fields): Partial<Fields> {
  const changes = Object.entries(next).filter(([field, value]) => !same(value, before?.[field as keyof Fields]));
  return Object.fromEntries(changes) as Partial<Fields>;
}
