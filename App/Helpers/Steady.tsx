import { memo, useLayoutEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';

type Handlers = Record<string, ((...values: unknown[]) => unknown) | undefined>;

/** Like `memo`, but a new function, as every render of a parent makes, is no change. None may be called to render. */
export function steady<Props extends object>(Component: ComponentType<Props>): ComponentType<Props> {
  const Kept = memo(Component) as ComponentType<Props>;
  return function Steady(props: Props): ReactElement {
    const latest = useRef(props as Handlers);
    useLayoutEffect(() => void (latest.current = props as Handlers));
    const [lasting] = useState<Handlers>({});
    const passed = { ...props } as Handlers;
    for (const name in passed) {
      if (typeof passed[name] !== 'function') continue;
      passed[name] = lasting[name] ??= (...values): unknown => latest.current[name]?.(...values);
    }
    return <Kept {...(passed as Props)} />;
  };
}
